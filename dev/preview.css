html {
  height: 100%;
  overflow: hidden;
  background: light-dark(#dde3ec, #05070b);
}

/* The transform makes the body the containing block of fixed elements, so
   modals keep to the phone's width too. */
body {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  background: light-dark(#fff, #11141d);
}

@media (min-width: 600px) {
  body {
    width: 390px;
  }
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* Phones draw no outline around a focused field and no scrollbar track. */
input,
textarea {
  outline: none;
}

/* A phone's multiline field is as high as its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* Stands in for what the system shows over the app. It stays until it is
   dismissed, so it sits above the app and leaves the header usable. */
.system-notice {
  order: -1;
  margin: 8px;
  z-index: 10000;
  display: flex;
  border-radius: 16px;
  background: #2a2f3c;
  box-shadow: 0 4px 16px #0006;
}

.system-notice button {
  min-width: 48px;
  min-height: 48px;
  padding: 10px 16px;
  border: 0;
  background: none;
  color: #fff;
  font:
    14px/20px IBMPlexSansArabic-Regular,
    sans-serif;
  cursor: pointer;
}

.system-notice button:first-child {
  flex: 1;
  text-align: start;
  overflow-wrap: anywhere;
}

.system-notice strong {
  display: block;
  font-family: IBMPlexSansArabic-SemiBold, sans-serif;
  font-weight: normal;
}

.date-time-input {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #95a1b2;
  border-radius: 12px;
  font:
    16px IBMPlexSansArabic-Regular,
    sans-serif;
}

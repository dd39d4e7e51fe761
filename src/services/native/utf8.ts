// react-native-fs converts UTF-8 one character at a time in JavaScript, which
// exhausts a 256 MB heap on a 20 MB data.json. These use only engine built-ins:
// `escape` and `unescape` translate between a byte string and percent-encoding.

/** Hermes provides them, but React Native's types omit them. */
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Throws URIError when the bytes are not UTF-8. */
export function decodeUtf8(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

/** Returns base64. */
export function encodeUtf8(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

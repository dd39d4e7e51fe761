import fc from 'fast-check';
import { html } from './html';

test('a value is escaped in text and in attributes', () => {
  const text = `<b a="1" b='2'>&`;
  const expectedText = '&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;';

  expect(String(html`<p title="${text}">${text}</p>`)).toBe(
    `<p title="${expectedText}">${expectedText}</p>`,
  );
});

test('no text can add a tag or end an attribute', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(String(html`${text}`)).not.toMatch(/[<>"']/);
    }),
    { seed: 1 },
  );
});

test('a nested template is escaped once', () => {
  const items = ['a & b', 'c'].map(text => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a &amp; b</i><i>c</i></p>');
});

test('null and false print nothing, but 0 prints', () => {
  expect(String(html`${null}${false}${0}`)).toBe('0');
});

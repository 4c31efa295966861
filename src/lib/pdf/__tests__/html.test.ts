import { html } from '../html';

test('escapes markup and quotes in a string', () => {
  const title = `<b>"R&B"</b>`;

  expect(html`${title}`.markup).toBe('&lt;b&gt;&quot;R&amp;B&quot;&lt;/b&gt;');
});

test('embeds a nested template without escaping it again', () => {
  const nested = html`<b>${'&'}</b>`;

  expect(html`<i>${nested}</i>`.markup).toBe('<i><b>&amp;</b></i>');
});

test('escapes each item of an array', () => {
  expect(html`${['<', '>']}`.markup).toBe('&lt;&gt;');
});

test('omits false, null and undefined, and keeps zero', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});

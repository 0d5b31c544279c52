import { buildHtml } from './html';

it('escapes an interpolated text', () => {
  expect(String(buildHtml`<p>${'<b class="x">&'}</p>`)).toBe(
    '<p>&lt;b class=&quot;x&quot;&gt;&amp;</p>',
  );
});

it('inserts nested templates without escaping them again', () => {
  const items = ['a&b', 0].map(value => buildHtml`<li>${value}</li>`);

  expect(String(buildHtml`<ul>${items}</ul>`)).toBe('<ul><li>a&amp;b</li><li>0</li></ul>');
});

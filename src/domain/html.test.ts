import { html, quoteCssString } from './html';

it('escapes text, also inside a list', () => {
  expect(html`<p>${['A & B', '<Salon>']}</p>`.text).toBe('<p>A &#38; B&#60;Salon&#62;</p>');
});

it('inserts nested markup unchanged', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.text).toBe('<p><b>&#38;</b></p>');
});

it('omits null and false, and keeps zero', () => {
  expect(html`${null}${false}${0}`.text).toBe('0');
});

it('keeps a CSS string from ending the string or the style element', () => {
  expect(quoteCssString('"</style>')).toBe('"\\22 \\3c /style>"');
});

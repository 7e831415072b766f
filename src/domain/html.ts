/** Markup that `html` inserts without escaping. */
export class Markup {
  constructor(readonly text: string) {}
}

type HtmlValue = Markup | string | number | null | undefined | false | readonly HtmlValue[];

/** A template tag that escapes every value except `Markup`, and omits null, undefined and false. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}

/** Returns a CSS string literal that is also safe inside a `<style>` element. */
export function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

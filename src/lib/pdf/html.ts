import { escape } from 'es-toolkit';

/** Markup that is safe to embed. Use `html` to create it. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof Html) return value.markup;
  return typeof value === 'object' ? value.map(toMarkup).join('') : escape(String(value));
}

/**
 * A template tag that escapes every value except `Html`. It concatenates arrays, and omits
 * `false`, `null` and `undefined`.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + toMarkup(values[index])).join(''));
}

import escape from 'lodash/escape';

/** Markup whose text is escaped. Only buildHtml creates one. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

type HtmlValue = Html | Html[] | string | number;

function formatValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(formatValue).join('');
  }
  return value instanceof Html ? value.toString() : escape(String(value));
}

/** A template tag that escapes every interpolated value, except the results of other buildHtml calls. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + formatValue(values[index] ?? '')).join(''),
  );
}

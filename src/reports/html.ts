const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only its type is exported, so the `html` tag is the one way to create it. */
class Html {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Html };

/** `null` and `false` print nothing, which suits optional parts. */
export type HtmlValue = Html | string | number | null | false | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value instanceof Html
    ? value.toString()
    : String(value).replace(/[&<>"']/g, match => ENTITIES[match] ?? match);
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(
    literals
      .flatMap((literal, index) => [
        literal,
        serializeValue(values[index] ?? null),
      ])
      .join(''),
  );
}

/** The same tag, under the name by which Prettier recognizes a style sheet. */
export const css = html;

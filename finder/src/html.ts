/** Markup that `html` built. A plain string never passes for it, so text cannot become markup. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type Part = Html | string | number | false | null | undefined | readonly Part[];

const SPECIAL = /[&<>"']/g;
const escapeCharacter = (character: string): string => `&#${character.charCodeAt(0)};`;

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(SPECIAL, escapeCharacter);
}

const SLOT = '\0';
const compacted = new WeakMap<TemplateStringsArray, string[]>();

/** Drops the source's indentation, which would cost bytes and show in pre-wrapped text. */
function compact(source: TemplateStringsArray): string[] {
  let pieces = compacted.get(source);
  if (!pieces) {
    pieces = source
      .join(SLOT)
      // Inside a tag, a line break separates attributes.
      .replace(/<[^>]*>/g, (tag) => tag.replace(/\s+/g, ' '))
      .replace(/\s*\n\s*/g, '')
      .split(SLOT);
    compacted.set(source, pieces);
  }
  return pieces;
}

/** Escapes every value for text and for quoted attributes. */
export function html(source: TemplateStringsArray, ...parts: Part[]): Html {
  const pieces = compact(source);
  let markup = pieces[0] ?? '';
  for (let index = 0; index < parts.length; index++) {
    markup += markupOf(parts[index]) + pieces[index + 1];
  }
  return new Html(markup);
}

export const PLACEHOLDER = /%\{(\w+)\}/g;

/** Fills a text in one pass, so that a name which looks like a placeholder stays as it was typed. */
export function fill(text: string, values: Record<string, unknown>): string {
  return text.replace(PLACEHOLDER, (_placeholder, name: string) => String(values[name]));
}

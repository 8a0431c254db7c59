/**
 * Rewrites a statement so that one run does the work of many: PostgreSQL spends far longer on
 * starting a statement than on a row. The values arrive as one JSON array, an element per use.
 */
import type { Step, Values } from '../database';

const USES = 'jsonb_array_elements($1) with ordinality uses("$", "#")';

/** Narrow on purpose: any other statement is simply run once per use. */
const SHAPES: [RegExp, (...parts: string[]) => string][] = [
  // The offset keeps the planner from merging the two queries, which would lose the rows' order.
  [
    /^(select .+)$/s,
    (query) => `select found.*, "#" from ${USES}, lateral (${query} offset 0) found`,
  ],
  [
    /^(insert into "\w+" \([^()]+\)) values \(([^()]+)\)( on conflict [^$]+)?$/s,
    (insert, values, conflict) => `${insert} select ${values} from ${USES}${conflict}`,
  ],
  [/^(update "\w+" set [^()]+)( where [^()]+)$/s, (set, where) => `${set} from ${USES}${where}`],
];

/** The tables hold only text and whole numbers. A null alone takes the type that fits. */
function typesOf(uses: Values[]): string[] {
  return uses[0]!.map((_, position) => {
    const sample = uses.find((values) => (values[position] ?? null) !== null)?.[position];
    return sample === undefined ? '' : typeof sample === 'number' ? 'bigint' : 'text';
  });
}

function rewrite(sql: string, types: string[]): string | null {
  const [shape, join] = SHAPES.find(([pattern]) => pattern.test(sql)) ?? [];
  if (!shape || !join || / returning | offset /.test(sql)) return null;
  const valueOf = (_: string, number: number): string =>
    types[number - 1] ? `(uses."$" ->> ${number - 1})::${types[number - 1]}` : 'null';
  const [, ...parts] = shape.exec(sql)!;
  return join(...parts.map((part = '') => part.replace(/\$(\d+)/g, valueOf)));
}

const rewritten = new Map<string, Record<string, string | null>>();

/**
 * SQL whose one parameter is the uses as JSON, or null for a statement that has no such form.
 * A row gets a last column: the use that it answers, counted from 1.
 */
export function inBulk({ sql, uses }: Step): string | null {
  const types = typesOf(uses);
  if (!rewritten.has(sql)) rewritten.set(sql, {});
  return (rewritten.get(sql)![types.join()] ??= rewrite(sql, types));
}

/** Starts all the calls at once. */
export const inParallel = (count: number, call: (index: number) => unknown) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many answers had each status. */
export function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Follows `next` to the end of a list. */
export async function allPages(client, path: string, list: string) {
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await client.get(`${path}?cursor=${cursor}`);
    pages.push(body[list]);
    cursor = body.next;
  }
  return pages;
}

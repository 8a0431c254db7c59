import { expect, test } from 'vitest';
import { tableFaults } from './table-faults';

const english = {
  list: { title: 'Tags of %{name}', count: { one: '1 tag', other: '%{count} tags' } },
};
const count = { one: 'Ein Anhänger', other: '%{count} Anhänger' };

test.each([
  [{ title: 'Anhänger von %{name}', count }, []],
  [{ count }, ['de.list.title is missing']],
  [
    { title: 'Anhänger von %{Name}', count },
    ['de.list.title lacks %{name}', 'de.list.title has the unknown %{Name}'],
  ],
  [{ title: '%{name}', count, old: 'Alt' }, ['de.list.old is not in the English table']],
  [{ title: '%{name}', count: '%{count} Anhänger' }, ['de.list.count is missing']],
])('table %# has the faults that are named', (list, faults) => {
  expect(tableFaults('de', english, { list })).toEqual(faults);
});

test('Russian needs its own forms, and the number in `one`, which also serves 21', () => {
  expect(tableFaults('ru', english, { list: { title: '%{name}', count } })).toEqual([
    'ru.list.count.many is missing',
    'ru.list.count.one lacks %{count}',
    'ru.list.count.few is missing',
  ]);
});

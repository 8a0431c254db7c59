import { listCompleted, tagRemoved, tags, tagsReceived } from '@/store/tags';

const tag = (id, version = 1, unreadChats = 0) => ({ id, version, unreadChats });
const answer = (turn, ...received) => tagsReceived({ tags: received, turn });
const after = (...actions) => Object.values(actions.reduce(tags.reducer, undefined).byId);

test('an answer that was overtaken changes nothing', () => {
  expect(after(answer(2, tag('a', 2)), answer(1, tag('a', 1)))).toEqual([tag('a', 2)]);
  expect(after(answer(2, tag('a', 1, 5)), answer(1, tag('a')))).toEqual([tag('a', 1, 5)]);
});

test('a slow request that saw a later version still counts', () => {
  expect(after(answer(2, tag('a', 1)), answer(1, tag('a', 2)))).toEqual([tag('a', 2)]);
});

test('a list read before a deletion does not bring the tag back', () => {
  expect(after(answer(1, tag('a')), tagRemoved('a'), answer(2, tag('a')))).toEqual([]);
});

test('a list drops the tags it did not meet, but not one made while it was read', () => {
  const meanwhile = answer(3, tag('new'));
  expect(after(answer(1, tag('gone')), meanwhile, answer(2, tag('a')), listCompleted(2))).toEqual([
    tag('new'),
    tag('a'),
  ]);
});

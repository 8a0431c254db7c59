import { matchingTags } from '@/utils/find-tags';

const TAGS = [
  { name: 'Child’s red backpack', shortCode: '7K2M10XD' },
  { name: 'Chìa khóa của Đức', shortCode: 'RE5TAAAA' },
  { name: '青いスーツケース', shortCode: 'BBBBBBBB' },
];

test.each([
  ["  child's ", [0]],
  ['BACKPACK red', [0]],
  ['chia khoa duc', [1]],
  ['ｽｰﾂ', [2]],
  ['7k2m-loxd', [0]],
  ['7K2M 1', [0]],
  ['re', [0]],
  ['re5', [1]],
  [' ', [0, 1, 2]],
  ['skis', []],
])('searching for "%s" finds the tags %j', (typed, found) => {
  expect(matchingTags(TAGS, typed)).toEqual(found.map((index) => TAGS[index]));
});

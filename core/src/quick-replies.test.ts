import { expect, test } from 'vitest';
import { offeredReplies, QUICK_REPLY_TEXT } from './quick-replies';

const said = (sender, text) =>
  text in QUICK_REPLY_TEXT
    ? { sender, quickReply: text, body: QUICK_REPLY_TEXT[text] }
    : { sender, quickReply: null, body: text };

test.each([
  [['canYouSendIt'], ['yes', 'no']],
  [
    ['whenToMeet', 'thankYou'],
    ['today', 'tomorrow'],
  ],
  [
    ['keepItSafe', 'whenToMeet'],
    ['today', 'tomorrow', 'yes', 'no'],
  ],
  [['青いですか？'], ['yes', 'no']],
])('after %j from the owner, the finder is first offered %j', (asked, answers) => {
  const offered = offeredReplies(
    'finder',
    asked.map((text) => said('owner', text)),
  );
  expect(offered.slice(0, answers.length)).toEqual(answers);
  expect(offered.toSorted()).toEqual(offeredReplies('finder', []).toSorted());
});

test('an answered question leads no more, and a used reply is still offered', () => {
  const messages = [said('finder', 'whenToMeet'), said('owner', 'today')];
  expect(offeredReplies('owner', messages)).toEqual(offeredReplies('owner', []));
});

test('the reply that names no place is not offered', () => {
  expect(offeredReplies('finder', [])).not.toContain('leftAtLostAndFound');
});

import { expect, test } from 'vitest';
import { Hub } from './hub';

test.each([
  ['owner:1', 50],
  ['chat:1', 20],
  ['page:1', 500],
  ['pages:1', 5000],
])('%s holds %i listeners, and then the oldest makes room', (topic, limit) => {
  const hub = new Hub();
  const sentAway = [];
  const reached = [];
  function join(number) {
    const listener = {
      push: () => reached.push(number),
      sendAway() {
        sentAway.push(number);
        hub.leave(topic, listener);
      },
    };
    hub.join(topic, listener);
  }

  for (let number = 0; number < limit; number++) join(number);
  expect(sentAway).toEqual([]);
  join(limit);
  expect(sentAway).toEqual([0]);
  hub.deliver({ to: topic, frame: { type: 'pong' } });
  expect(reached).toEqual(Array.from({ length: limit }, (_, index) => index + 1));
});

test.each([
  ['page:1', 500],
  ['pages:1', 5000],
])('the watchers of %s never displace an older chat', (topic, limit) => {
  const hub = new Hub();
  const sentAway = [];
  for (let number = 0; number <= limit; number++) {
    hub.join(topic, { takesPart: number === 0, sendAway: () => sentAway.push(number) });
  }
  expect(sentAway).toEqual([1]);
});

import type { IncomingMessage } from 'node:http';
import { createIsbotFromList, list } from 'isbot';

/** isbot flags every program that is not a browser, but a person can be behind these. */
const PEOPLES_PROGRAMS = [
  'QR Scanner/3.1',
  'Reader/7',
  'okhttp/4.12.0',
  'curl/8.5.0',
  'Wget/1.21',
  'node',
  'python-requests/2.31',
  'HeadlessChrome/156.0',
];

/** What only the patterns left out would have caught: a robot's home page, and a few names. */
const ALSO_ROBOTS = ['https?://', 'www\\.', '^viber$', '^meta-external', 'fetcher', 'uptime'];

const soundsLikeRobot = createIsbotFromList([
  ...list.filter((pattern) => !PEOPLES_PROGRAMS.some(createIsbotFromList([pattern]))),
  ...ALSO_ROBOTS,
]);

/** Scanner apps have names like QRbot, and Facebook's browser names a Pixel's maker as Google. */
const SURELY_A_PERSON = /\bqr|barcode|\bFBMF\//i;

/** Real agents are shorter, and some patterns slow down on a long text. */
const LONGEST_AGENT = 500;

/** False for loads that no person is looking at. */
export function isPersonLooking({ method, headers }: IncomingMessage): boolean {
  const agent = (headers['user-agent'] ?? '').slice(0, LONGEST_AGENT);
  const purpose =
    headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose'] ?? headers['x-moz'];
  return (
    method === 'GET' &&
    !(purpose && /prefetch|preview/i.test(String(purpose))) &&
    (!soundsLikeRobot(agent) || SURELY_A_PERSON.test(agent))
  );
}

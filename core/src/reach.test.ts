import { expect, test } from 'vitest';
import { reachOf } from './reach';

test.each([
  ['localhost', ['localhost:3000', '127.0.0.1', '[::1]:3000', 'tags.localhost']],
  ['lan', ['192.168.1.20:3000', '10.0.0.5', '172.31.0.1', '[fd00::1]', 'laptop', 'laptop.local']],
  [
    'public',
    [
      'tags.example.com',
      '172.32.0.1',
      '[2001:db8::1]',
      '10.0.0.5.example.com',
      'localhost.example.com',
    ],
  ],
])('these hosts are %s', (reach, hosts) => {
  for (const host of hosts) expect(reachOf(`http://${host}/t/7K2M90X1`), host).toBe(reach);
});

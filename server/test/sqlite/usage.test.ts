import { expect, test } from 'vitest';
import { runCommand } from '../support/running';

test.each([[['bakup', 'file']], [['backup']]])('%j shows the usage', async (args) => {
  expect(await runCommand(args, {})).toEqual({ code: 2, output: expect.stringMatching(/^Usage/) });
});

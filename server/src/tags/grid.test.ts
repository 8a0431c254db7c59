import { CHANNELS, MODES } from '@qr-tag/core/model';
import { nothingVisible } from '@qr-tag/core/visibility';
import { expect, test } from 'vitest';
import { editGrid, toVisibility } from './grid';

test.each(MODES.flatMap((mode) => CHANNELS.map((channel) => [mode, channel])))(
  'the %s %s cell shares its bit with no other',
  (mode, channel) => {
    const alone = { ...nothingVisible(), [mode]: [channel] };
    expect(toVisibility(editGrid(0, alone))).toEqual(alone);
  },
);

import { build } from './build/incremental';
import { PART_NAMES } from './build/parts';
import { ensureSqliteDriver } from './build/sqlite-driver';
import { chosenFrom } from './choose';
import { exitWith } from './run';

const parts = chosenFrom(PART_NAMES);
await Promise.all([ensureSqliteDriver(), build(parts)]).catch(exitWith);

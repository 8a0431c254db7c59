import { build } from './build/incremental';
import { PART_NAMES, type PartName } from './build/parts';

const names = process.argv.slice(2) as PartName[];
const unknown = names.find((name) => !PART_NAMES.includes(name));
if (unknown) {
  console.error(`There is no part "${unknown}". Choose from: ${PART_NAMES.join(', ')}.`);
  process.exit(2);
}
await build(names.length > 0 ? names : PART_NAMES);

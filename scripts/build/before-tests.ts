import { build } from './incremental';
import { PART_NAMES } from './parts';

/** Vitest's global setup. The server reads these parts from dist/; only browsers need the app. */
export default function buildServerParts(): Promise<void> {
  return build(PART_NAMES.filter((name) => name !== 'app'));
}

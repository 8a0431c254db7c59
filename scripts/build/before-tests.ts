import { build } from './incremental';

/** Vitest's global setup: the server reads these parts from dist/ also when run from source. */
export default function buildServerParts(): Promise<void> {
  return build(['finder', 'cities', 'labels']);
}

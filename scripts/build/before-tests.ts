import { build } from './incremental';
import { SERVER_PARTS } from './parts';

/** Vitest's global setup. Some tests run the built server, and its source reads dist/ too. */
export default function buildServerParts(): Promise<void> {
  return build(SERVER_PARTS);
}

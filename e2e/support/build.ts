import { build } from '../../scripts/build/incremental';
import { PART_NAMES, SERVER_PARTS } from '../../scripts/build/parts';

/** Playwright's global setup. SKIP_APP_BUILD=1 saves the wait while the app is not under test. */
export default function buildWhatChanged(): Promise<void> {
  return build(process.env.SKIP_APP_BUILD ? SERVER_PARTS : PART_NAMES);
}

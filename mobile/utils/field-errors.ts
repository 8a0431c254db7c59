import type { Checked } from '@qr-tag/core/fields';
import { t } from '@/locales';

/** Words the faults that `check` found, by dotted path. */
export function fieldErrors(checked: Checked<unknown>): Record<string, string | undefined> {
  const faults = Object.entries('fields' in checked ? checked.fields : {});
  return Object.fromEntries(
    faults.map(([path, fault]) => [path, typeof fault === 'string' ? fault : t(fault)]),
  );
}

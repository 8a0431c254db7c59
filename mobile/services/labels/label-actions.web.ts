import { MINUTE } from '@qr-tag/core/limits';
import type { LabelAction, LabelFile } from './types';

async function download({ name, mimeType, bytes }: LabelFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export const LABEL_ACTIONS: LabelAction[] = [
  { kind: 'download', format: 'pdf', run: download },
  { kind: 'download', format: 'png', run: download },
];

import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { underSystemSheet } from '@/services/push/presence';
import type { LabelAction, LabelFile } from './types';

function saved({ name, bytes }: LabelFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

async function print(file: LabelFile): Promise<void> {
  await underSystemSheet(printAsync({ uri: saved(file) })).catch((error: { code?: string }) => {
    // iOS rejects when the owner closes the print sheet.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

const share = (file: LabelFile): Promise<void> =>
  underSystemSheet(shareAsync(saved(file), { mimeType: file.mimeType }));

export const LABEL_ACTIONS: LabelAction[] = [
  { kind: 'print', format: 'pdf', run: print },
  { kind: 'share', format: 'pdf', run: share },
  { kind: 'share', format: 'png', run: share },
];

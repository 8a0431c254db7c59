import type { Tag } from '@qr-tag/core/model';
import type { AppStore } from '@/store';
import { requestAsOwner } from '@/store/api';
import type { LabelFile, LabelFormat } from './types';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png' };

/** The file is named by the code, since the name of the item is not on the label either. */
export async function fetchLabel(
  { id, shortCode }: Tag,
  format: LabelFormat,
  store: AppStore,
): Promise<LabelFile> {
  const { data } = await requestAsOwner<ArrayBuffer>(store, {
    url: `/tags/${id}/qr.${format}`,
    responseType: 'arraybuffer',
  });
  return { name: `tag-${shortCode}.${format}`, mimeType: MIME_TYPES[format], bytes: data };
}

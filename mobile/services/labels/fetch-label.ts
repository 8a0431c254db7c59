import { labelFileName, sheetFileName } from '@qr-tag/core/labels';
import type { LabelSize } from '@qr-tag/core/labels';
import type { Language } from '@qr-tag/core/languages';
import type { Tag } from '@qr-tag/core/model';
import type { AppStore } from '@/store';
import { requestAsOwner } from '@/store/api';
import type { LabelFile, LabelFormat } from './types';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png' };

interface LabelOrder {
  tags: Tag[];
  format: LabelFormat;
  language: Language;
  /** For several tags. Without it, each gets the size that suits its item. */
  size?: LabelSize;
}

export async function fetchLabel(
  { tags, format, language, size }: LabelOrder,
  store: AppStore,
): Promise<LabelFile> {
  const only = tags.length === 1 && tags[0];
  const { data } = await requestAsOwner<ArrayBuffer>(store, {
    url: only
      ? `/tags/${only.id}/qr.${format}`
      : `/labels.pdf?tags=${tags.map(({ id }) => id).join()}`,
    params: { language, size },
    responseType: 'arraybuffer',
  });
  const name = only ? labelFileName(only, format) : sheetFileName(tags.length);
  return { name, mimeType: MIME_TYPES[format], bytes: data };
}

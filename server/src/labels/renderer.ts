import type { LabelSize } from '@qr-tag/core/labels';
import type { Language } from '@qr-tag/core/languages';
import { SECOND } from '@qr-tag/core/limits';
import { Piscina } from 'piscina';
import { packagePath } from '../paths';

export interface Label {
  url: string;
  shortCode: string;
  /** The call to scan is in English and in this language. */
  language?: Language;
}

export interface NamedLabel extends Label {
  name: string;
  size: LabelSize;
}

export interface Sheet {
  labels: NamedLabel[];
  /** The language of the instructions. */
  ownerLanguage: Language;
}

export type RenderJob = { format: 'png' | 'bare'; label: Label } | { format: 'pdf'; sheet: Sheet };

export interface LabelRenderer {
  /** `bare` is the square QR alone, without the text around it. */
  png(label: Label, options?: { bare?: boolean }): Promise<Buffer>;
  pdf(sheet: Sheet): Promise<Buffer>;
  close(): Promise<void>;
}

export const MAX_PENDING_LABELS = 64;

/** Renders in one low-priority thread that exists only while labels are asked for. */
export function createLabelRenderer(): LabelRenderer {
  const pool = new Piscina<RenderJob, Uint8Array>({
    filename: packagePath('dist', 'labels', 'worker.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60 * SECOND,
    niceIncrement: 5,
    recordTiming: false,
  });
  // A crashed thread rejects its job and is replaced; unheard, the event would end the server.
  pool.on('error', () => {});
  let pending = 0;

  async function render(job: RenderJob): Promise<Buffer> {
    if (pending >= MAX_PENDING_LABELS) {
      const busy = new Error('Too many labels are being made. Try again in a moment.');
      throw Object.assign(busy, { statusCode: 503 });
    }
    pending++;
    try {
      return Buffer.from(await pool.run(job));
    } finally {
      pending--;
    }
  }

  return {
    png: (label, options) => render({ format: options?.bare ? 'bare' : 'png', label }),
    pdf: (sheet) => render({ format: 'pdf', sheet }),
    close: () => pool.destroy(),
  };
}

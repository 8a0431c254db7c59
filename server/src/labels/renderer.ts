import { SECOND } from '@qr-tag/core/limits';
import { Piscina } from 'piscina';
import { packagePath } from '../paths';

export interface Label {
  url: string;
  shortCode: string;
}

export interface RenderJob {
  format: 'png' | 'bare' | 'pdf';
  label: Label;
}

export interface LabelRenderer {
  /** `bare` is the square QR alone, without the text around it. */
  png(label: Label, options?: { bare?: boolean }): Promise<Buffer>;
  pdf(label: Label): Promise<Buffer>;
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

  async function render(format: RenderJob['format'], { url, shortCode }: Label): Promise<Buffer> {
    if (pending >= MAX_PENDING_LABELS) {
      const busy = new Error('Too many labels are being made. Try again in a moment.');
      throw Object.assign(busy, { statusCode: 503 });
    }
    pending++;
    try {
      return Buffer.from(await pool.run({ format, label: { url, shortCode } }));
    } finally {
      pending--;
    }
  }

  return {
    png: (label, options) => render(options?.bare ? 'bare' : 'png', label),
    pdf: (label) => render('pdf', label),
    close: () => pool.destroy(),
  };
}

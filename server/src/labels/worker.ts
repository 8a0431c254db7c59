import { bareQr, labelDrawing } from './design';
import { toPdf } from './pdf';
import { PIXELS_PER_MM, toPng } from './png';
import type { RenderJob } from './renderer';
import { sheetPages } from './sheet';

const PIXELS_PER_MODULE = 16;

export default function render(job: RenderJob): Buffer | Promise<Buffer> {
  switch (job.format) {
    case 'bare':
      return toPng(bareQr(job.label), PIXELS_PER_MODULE);
    case 'png':
      return toPng(labelDrawing(job.label, 'luggage'), PIXELS_PER_MM);
    case 'pdf': {
      const names = new Set(job.sheet.labels.map(({ name }) => name));
      return toPdf(sheetPages(job.sheet), [...names].join(' · '), job.sheet.ownerLanguage);
    }
  }
}

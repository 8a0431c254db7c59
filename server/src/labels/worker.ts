import { bareQr, LABEL_SIZES, labelDrawing } from './design';
import { toPdf } from './pdf';
import { toPng } from './png';
import type { RenderJob } from './renderer';
import { sheetDrawing } from './sheet';

const PIXELS_PER_MODULE = 16;
const PIXELS_PER_MM = 24;

export default function render({ format, label }: RenderJob): Buffer | Promise<Buffer> {
  switch (format) {
    case 'bare':
      return toPng(bareQr(label), PIXELS_PER_MODULE);
    case 'png':
      return toPng(labelDrawing(label, LABEL_SIZES.luggage), PIXELS_PER_MM);
    case 'pdf':
      return toPdf(sheetDrawing(label), `QR tag ${label.shortCode}`);
  }
}

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONT_FILES, type Drawing, type Shape } from './drawing';

const POINTS_PER_MM = 72 / 25.4;

function paint(page: PDFKit.PDFDocument, shape: Shape): void {
  switch (shape.kind) {
    case 'fill':
      page.path(shape.path).fill(shape.color);
      break;
    case 'stroke':
      page.path(shape.path).lineWidth(shape.width).stroke(shape.color);
      break;
    case 'text':
      page.font(FONT_FILES[shape.weight], shape.size).fillColor(shape.color);
      page.text(shape.text, shape.x, shape.y, { lineBreak: false, baseline: 'alphabetic' });
      break;
    case 'group':
      page.save().translate(shape.x, shape.y).scale(shape.scale);
      for (const child of shape.shapes) paint(page, child);
      page.restore();
  }
}

/** One page, from a drawing in millimetres. */
export function toPdf({ width, height, shapes }: Drawing, title: string): Promise<Buffer> {
  const page = new PDFDocument({
    size: [width * POINTS_PER_MM, height * POINTS_PER_MM],
    margin: 0,
    lang: 'en',
    displayTitle: true,
    // A fixed date keeps the bytes the same for the same label.
    info: { Title: title, CreationDate: new Date(0) },
  });
  paint(page, { kind: 'group', x: 0, y: 0, scale: POINTS_PER_MM, shapes });
  page.end();
  return buffer(page);
}

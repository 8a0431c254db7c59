import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { INK, type Drawing, type Shape, type Text } from './drawing';
import { fontFile, isRoboto } from './fonts';
import { outlineOf } from './runs';

const POINTS_PER_MM = 72 / 25.4;

/** PDFKit cannot be told a run's direction, so only Roboto is set as text that can be copied. */
function paintText(page: PDFKit.PDFDocument, text: Text): void {
  if (isRoboto(text.font)) {
    page.font(fontFile(text.font), text.size).fillColor(INK);
    page.text(text.text, text.x, text.y, { lineBreak: false, baseline: 'alphabetic' });
  } else {
    page.path(outlineOf(text)).fill(INK);
  }
}

function paint(page: PDFKit.PDFDocument, shape: Shape): void {
  switch (shape.kind) {
    case 'fill':
      page.path(shape.path).fill(shape.color);
      break;
    case 'stroke':
      page.path(shape.path).lineWidth(shape.width).stroke(shape.color);
      break;
    case 'text':
      paintText(page, shape);
      break;
    case 'group':
      page.save().translate(shape.x, shape.y).scale(shape.scale);
      for (const child of shape.shapes) paint(page, child);
      page.restore();
  }
}

/** Each page is a drawing in millimetres. */
export function toPdf(pages: Drawing[], title: string, language: string): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    // A fixed date keeps the bytes the same for the same labels.
    info: { Title: title, CreationDate: new Date(0) },
  });
  for (const { width, height, shapes } of pages) {
    document.addPage({ size: [width * POINTS_PER_MM, height * POINTS_PER_MM], margin: 0 });
    paint(document, { kind: 'group', x: 0, y: 0, scale: POINTS_PER_MM, shapes });
  }
  document.end();
  return buffer(document);
}

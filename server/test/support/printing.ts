import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { readQrCodes } from '../../../e2e/support/qr';

export const PIXELS_PER_MM = 300 / 25.4;

/** Each page of a PDF as a printer would draw it, with its text. */
export async function printedPages(pdf: Buffer) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { data, width, height } = await page.render({ scale: 300 / 72, render: 'bitmap' });
    const image = await sharp(data, { raw: { width, height, channels: 4 } })
      .png({ compressionLevel: 1 })
      .toBuffer();
    pages.push({ text, image, width, height });
  }
  document.destroy();
  library.destroy();
  return pages;
}

/**
 * The labels of a sheet in reading order: the name and size in each caption, and what the QR under
 * that caption decodes to. A luggage label's back, which is upside down, is given as `back`.
 */
export async function labelsOn(pages: Awaited<ReturnType<typeof printedPages>>) {
  const labels = [];
  for (const { text, image } of pages) {
    const codes = (await readQrCodes(image)).map(({ text: url, position }) => ({
      url,
      isBack: position.topLeft.y > position.bottomLeft.y,
      x: (position.topLeft.x + position.topRight.x) / 2 / PIXELS_PER_MM,
      y: position.topLeft.y / PIXELS_PER_MM,
    }));
    const fronts = codes
      .filter(({ isBack }) => !isBack)
      .sort((a, b) => (Math.abs(a.y - b.y) > 35 ? a.y - b.y : a.x - b.x));
    const captions = [...text.matchAll(/(.*)\r?\n\w{4} \w{4} · (\d+) × \d+ mm/g)];
    labels.push(
      ...fronts.map(({ url, x }, index) => {
        const [, name, width] = captions[index]!;
        const back = codes.find(
          (code) => width === '54' && code.isBack && Math.abs(code.x - x) < 1,
        );
        return { name, width: Number(width), url, back: back?.url };
      }),
    );
  }
  return labels;
}

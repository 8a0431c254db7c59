import { LABEL_SIZES } from '@qr-tag/core/labels';
import { say } from '@qr-tag/core/locales/all';
import { cutoutDrawing } from './cutout';
import { place, type Drawing } from './drawing';
import type { Weight } from './fonts';
import type { Sheet } from './renderer';
import { paragraph, stacked } from './typesetting';

/** The width of A4 and the height of Letter, in millimetres, so neither paper shrinks it. */
const PAGE = { width: 210, height: 279 };
const MARGIN = { side: 14, top: 8 };
const CONTENT_WIDTH = PAGE.width - 2 * MARGIN.side;
const CONTENT_HEIGHT = PAGE.height - 2 * MARGIN.top;
const GAP = { width: 10, height: 3 };
const MOST_AIR = 7;

function heading({ labels, ownerLanguage: language }: Sheet): Drawing {
  const folds = labels.some(({ size }) => size === 'luggage');
  const steps = folds ? (['cut', 'fold', 'cover'] as const) : (['cut', 'cover'] as const);
  const line = (key: 'title' | (typeof steps)[number], size: number, weight: Weight): Drawing =>
    paragraph(say(language, `household.sheet.${key}`), { size, weight, language }, CONTENT_WIDTH);
  return stacked([line('title', 7, 'bold'), ...steps.map((step) => line(step, 3.6, 'regular'))]);
}

type Placed = { drawing: Drawing; offset: number };

/** Lays drawings one after another, and starts a new group whenever one would pass `room`. */
function flow(drawings: Drawing[], along: 'width' | 'height', room: number): Placed[][] {
  const groups: Placed[][] = [];
  let offset = Infinity;
  for (const drawing of drawings) {
    if (offset + drawing[along] > room) {
      groups.push([]);
      offset = 0;
    }
    groups.at(-1)!.push({ drawing, offset });
    offset += drawing[along] + GAP[along];
  }
  return groups;
}

/** Room that is left over goes above each row, to set its names apart from the row before. */
function pageOf(rows: Placed[]): Drawing {
  const last = rows.at(-1)!;
  const air = Math.min(
    MOST_AIR,
    (CONTENT_HEIGHT - last.offset - last.drawing.height) / rows.length,
  );
  const shapes = rows.map(({ drawing, offset }, index) =>
    place(drawing, MARGIN.side, MARGIN.top + offset + air * (index + 1)),
  );
  return { ...PAGE, shapes };
}

/** The largest labels come first, so that each row holds labels of about one height. */
export function sheetPages(sheet: Sheet): Drawing[] {
  const cutouts = LABEL_SIZES.flatMap((size) =>
    sheet.labels.filter((label) => label.size === size),
  ).map((label) => cutoutDrawing(label, sheet.ownerLanguage));
  const rows = flow(cutouts, 'width', CONTENT_WIDTH).map((row) => ({
    width: CONTENT_WIDTH,
    height: Math.max(...row.map(({ drawing }) => drawing.height)),
    shapes: row.map(({ drawing, offset }) => place(drawing, offset, 0)),
  }));
  return flow([heading(sheet), ...rows], 'height', CONTENT_HEIGHT).map(pageOf);
}

import { SIZE } from '@/constants/theme';

export const COLUMN = { display: 'flex', flexDirection: 'column' } as const;

/** The list clips each row, so the side margins are inside it, where a shadow can use them. */
export const ROW = { ...COLUMN, paddingLeft: SIZE.margin, paddingRight: SIZE.margin };

/** A browser has one thread for scrolling and rows alike, and recycled rows cost it a third less. */
export const RECYCLING = {
  recycleItems: true,
  drawDistance: 800,
  style: { flex: 1, minHeight: 0 },
  ListHeaderComponentStyle: ROW,
  ListFooterComponentStyle: ROW,
};

/** What every `FlatList` is given, to decide which rows it keeps drawn. */
export const WINDOWING = { windowSize: 7 };

/** The page declares Roboto itself, and a browser swaps it in when it arrives. */
export const useReadyToDraw = (): boolean => true;

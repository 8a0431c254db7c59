export interface ExitWatch {
  /** Whether the screen is in front and still wants to be asked. */
  isHolding(): boolean;
  /** The browser's Back was pressed, and has been undone. */
  onBack(): void;
}

/** On a phone, every way out of a screen goes through the navigator. */
export function holdBrowserExit(_watch: ExitWatch): () => void {
  return () => {};
}

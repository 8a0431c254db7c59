/** A phone hides its own splash, and has the whole app installed. */
export function firstScreenDrawn(): void {}

export interface Following {
  resume(): void;
  stop(): void;
}

/** Keeps a scroller at its end until the reader scrolls more than `near` pixels away. */
export function followEnd(
  scroller: Element,
  near: number,
  onChange: (isFollowing: boolean) => void,
): Following {
  let isFollowing = true;
  let knownEnd = 0;
  const end = (): number => scroller.scrollHeight - scroller.clientHeight;

  function keepUp(): void {
    knownEnd = end();
    if (isFollowing) scroller.scrollTop = knownEnd;
  }
  function noteScroll(): void {
    // A scroll that comes with a change of size is the layout's doing, and not the reader's.
    if (end() !== knownEnd) return;
    isFollowing = knownEnd - scroller.scrollTop < near;
    onChange(isFollowing);
  }

  // Before the list first looks where it stands, or it would draw its top rows for nothing.
  keepUp();
  const observer = new ResizeObserver(keepUp);
  for (const element of [scroller, ...scroller.children]) observer.observe(element);
  // Capturing puts this before the list's own listener, which may draw rows and move the end.
  scroller.addEventListener('scroll', noteScroll, true);
  return {
    resume() {
      isFollowing = true;
      onChange(true);
      keepUp();
    },
    stop() {
      observer.disconnect();
      scroller.removeEventListener('scroll', noteScroll, true);
    },
  };
}

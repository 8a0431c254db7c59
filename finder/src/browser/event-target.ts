/**
 * The build puts this in place of the global, which Safari before 14 cannot construct.
 * The socket library extends it, and the chat client uses only that library's `on…` handlers.
 */
export class EventTarget {
  dispatchEvent(): void {}
}

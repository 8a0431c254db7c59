// partysocket copies each incoming frame into a MessageEvent. React Native has the globals
// Event and EventTarget but not this one, so every frame would end in a ReferenceError.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;

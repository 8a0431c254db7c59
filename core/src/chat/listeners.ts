export interface Listeners<Value> {
  /** Returns the function that removes the listener. */
  add(listener: (value: Value) => void): () => void;
  tell(value: Value): void;
}

export function listeners<Value>(): Listeners<Value> {
  const all = new Set<(value: Value) => void>();
  return {
    add(listener) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    tell: (value) => all.forEach((listener) => listener(value)),
  };
}

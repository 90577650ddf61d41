/** The composer's text. It is kept outside React, so that a keystroke renders only the field. */
export interface TextStore {
  getText: () => string;
  setText: (text: string) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createTextStore(initialText: string): TextStore {
  const listeners = new Set<() => void>();
  let currentText = initialText;
  return {
    getText: () => currentText,
    setText(text) {
      currentText = text;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import type { DeviceKeyboard } from '@halaqa/screens';

export const browserKeyboard: DeviceKeyboard = {
  // Browsers do not report keyboards. A mouse or a trackpad implies one.
  isPhysical: () => matchMedia('(pointer: fine)').matches,
  recoverFocus(view) {
    const { activeElement, body } = document;
    if (activeElement !== body && activeElement?.getClientRects().length) return;
    const element = view as unknown as HTMLElement;
    element.tabIndex = -1;
    element.toggleAttribute('data-focus-anchor', true);
    element.focus({ preventScroll: true });
  },
  subscribeToEscape(listener) {
    function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
      if (key === 'Escape' && !isComposing && !document.querySelector('[aria-modal]')) listener();
    }
    // react-native-web's text fields stop key events from bubbling.
    addEventListener('keydown', handleKeyDown, { capture: true });
    return () => removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};

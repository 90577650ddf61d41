import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../app/contexts';

/** Calls `onEscape` while this screen is focused and no sheet is open. */
export function useEscapeKey(onEscape: () => void): void {
  const { keyboard } = useDevice();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? keyboard?.subscribeToEscape(onEscape) : undefined),
    [isFocused, keyboard, onEscape]
  );
}

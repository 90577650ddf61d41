/** Keyboard use of a group of radios, tabs or options: one tab stop, and arrow keys within it. */
import { useRef, type Ref } from 'react';
import { Platform, type View, type ViewProps } from 'react-native';
import { useDirection } from '../i18n/language';

export type GroupItemProps = Pick<ViewProps, 'tabIndex' | 'onKeyDown'> & { ref?: Ref<View> };

/** Returns the function that gives each item its props. `onMove` receives the newly focused value. */
export function useArrowKeys<Value>(
  values: readonly Value[],
  selectedValue: Value | undefined,
  onMove?: (value: Value) => void
): (value: Value) => GroupItemProps {
  const views = useRef(new Map<Value, View | null>());
  const rightStep = useDirection() === 'rtl' ? -1 : 1;
  const steps: Record<string, number> = {
    ArrowDown: 1,
    ArrowUp: -1,
    ArrowRight: rightStep,
    ArrowLeft: -rightStep,
  };

  return function getItemProps(value) {
    // Android and iOS move the focus themselves, and a tabIndex of -1 would block it.
    if (Platform.OS !== 'web') return {};
    return {
      ref: view => void views.current.set(value, view),
      tabIndex: value === (selectedValue ?? values[0]) ? 0 : -1,
      onKeyDown(event) {
        const step = steps[event.nativeEvent.key];
        if (!step) return;
        event.preventDefault();
        const nextValue = values.at((values.indexOf(value) + step) % values.length) ?? value;
        views.current.get(nextValue)?.focus();
        onMove?.(nextValue);
      },
    };
  };
}

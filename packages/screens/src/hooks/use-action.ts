/** Runs what a press starts, with a pending state and an error toast. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/error-texts';
import { useToast } from '../ui/toast';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier run is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
}

/** `showError` replaces the toast, which an open sheet would cover. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  showError?: (text: string) => void
): Action<Args> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await perform(...args);
    } catch (error) {
      if (showError) showError(translateError(t, error));
      else showToast({ text: translateError(t, error), tone: 'danger' });
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run: (...args) => void runAction(...args), isPending };
}

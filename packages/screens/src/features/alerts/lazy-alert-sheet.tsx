/** Loads the alert form when it first opens, and then keeps it mounted. */
import { useState, type ComponentProps, type ReactNode } from 'react';
import { createLazyComponent, renderSheetPlaceholder } from '../../ui';

const LazySheet = createLazyComponent(
  async () => (await import('./alert-sheet')).AlertSheet,
  (status, props) => props.isOpen && renderSheetPlaceholder(status, props)
);

export function AlertSheet(props: ComponentProps<typeof LazySheet>): ReactNode {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened && <LazySheet {...props} />;
}

/** Only a phone opens this sheet, so it stays out of the browser's first load. */
import { createLazyComponent, renderSheetPlaceholder } from '../../ui';

export const ServerAddressSheet = createLazyComponent(
  async () => (await import('./server-address-sheet')).ServerAddressSheet,
  renderSheetPlaceholder
);

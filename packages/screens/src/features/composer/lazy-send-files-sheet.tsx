import { createLazyComponent, Sheet } from '../../ui';

export const SendFilesSheet = createLazyComponent(
  async () => (await import('./send-files-sheet')).SendFilesSheet,
  (status, { onClose }) => (
    <Sheet title="…" onClose={onClose}>
      {status}
    </Sheet>
  )
);

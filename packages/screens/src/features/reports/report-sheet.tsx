import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { ConfirmSheet, useToast } from '../../ui';
import type { MessageSheetProps } from '../chat/message-menu';

export function ReportSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { api } = useAccount();

  async function reportMessage(): Promise<void> {
    await api.call(reportEndpoints.reportMessage, { params: { messageId: message.id } });
    showToast({ text: t('reports.sent') });
  }

  return (
    <ConfirmSheet
      title={t('reports.confirmTitle')}
      message={t('reports.confirmHint')}
      confirmLabel={t('reports.confirm')}
      onConfirm={reportMessage}
      onClose={onClose}
    />
  );
}

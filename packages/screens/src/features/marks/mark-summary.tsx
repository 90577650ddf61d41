/** A mark with its comment and annotated file, read-only. */
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Mark, Submission } from '@halaqa/contract';
import { AppText, IconAvatar, ListRow, Notice, Row, Section, UserText } from '../../ui';
import { AttachmentRow } from '../files/file-rows';
import { formatPoints } from './format-points';

interface ResubmissionNoticeProps {
  mark?: Mark | null;
  latest?: Submission | null;
}

/** Renders nothing unless `latest` arrived after `mark` was given. */
export function ResubmissionNotice({ mark, latest }: ResubmissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!mark || !latest || latest.version <= mark.submissionVersion) return null;
  return <Notice tone="warning" text={t('marks.resubmittedNotice', { version: latest.version })} />;
}

interface MarkSummaryProps {
  title: string;
  mark: Mark;
  maxPoints: number | null;
}

export function MarkSummary({ title, mark, maxPoints }: MarkSummaryProps): ReactNode {
  const { t } = useTranslation();
  const points = formatPoints(t, mark, maxPoints);
  return (
    <Section title={title}>
      {points !== null && (
        <ListRow
          leading={<IconAvatar icon={Award} />}
          title={
            <Row wrap style={styles.points}>
              <AppText>{t('marks.mark')}</AppText>
              <AppText variant="title" color="primary">
                {points}
              </AppText>
            </Row>
          }
        />
      )}
      {mark.comment !== '' && (
        <ListRow title={<UserText isParagraph selectable text={mark.comment} />} />
      )}
      {mark.attachment && <AttachmentRow attachment={mark.attachment} />}
    </Section>
  );
}

const styles = StyleSheet.create({ points: { justifyContent: 'space-between', rowGap: 0 } });

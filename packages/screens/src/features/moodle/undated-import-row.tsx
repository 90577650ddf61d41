/** An import without a due date, which the teacher publishes by giving it a deadline. */
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moodleAssignmentEndpoints, type MoodleLink } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { ConfirmSheet, ListRow, UserText } from '../../ui';
import { DeadlineField } from '../assignments/deadline-field';
import { useRoomId } from '../rooms/room-gate';
import { useMoodleReload } from './moodle-queries';

export function UndatedImportRow({ id, title }: MoodleLink['undatedImports'][number]): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const reload = useMoodleReload();
  const params = { roomId: useRoomId(), importId: id };
  const [isChoosing, setIsChoosing] = useState(false);
  const [deadline, setDeadline] = useState(() =>
    DateTime.now().plus({ weeks: 1 }).endOf('day').toISO()
  );
  const input = { params, body: { deadline } };
  return (
    <>
      <ListRow
        hasChevron
        title={<UserText text={title} variant="bodyStrong" />}
        description={t('moodle.needsDeadline')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ConfirmSheet
          title={title}
          message={t('moodle.needsDeadlineMessage')}
          confirmLabel={t('moodle.publish')}
          onConfirm={() =>
            api.call(moodleAssignmentEndpoints.publishUndatedImport, input).then(reload)
          }
          onClose={() => setIsChoosing(false)}
        >
          <DeadlineField
            label={t('assignments.deadlineField')}
            value={deadline}
            onChange={setDeadline}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

/** An assignment, with the roster for its teacher and the hand-in for a student. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import type { RouteProps } from '../../navigation/routes';
import { AppText, Card, Screen, ScreenScroll, Section, UserText } from '../../ui';
import { AttachmentRow } from '../files/file-rows';
import { AssignmentMoodleSection } from '../moodle/assignment-moodle-section';
import { CourseLinkRow } from '../rooms/course-link-row';
import { useParticipation, useRoomSelector } from '../rooms/room-gate';
import { Roster } from '../roster/roster';
import { StudentSubmission } from '../submissions/student-submission';
import { AssignmentActions } from './assignment-actions';
import { AssignmentGate } from './assignment-gate';
import { AssignmentStatus } from './assignment-status';

function AssignmentOverview({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <UserText role="heading" text={assignment.title} variant="title" />
        {assignment.instructions !== '' && (
          <UserText isParagraph selectable text={assignment.instructions} />
        )}
        {assignment.maxPoints !== null && (
          <AppText variant="detail" color="secondaryText">
            {t('assignments.maxPoints', { maxPoints: assignment.maxPoints })}
          </AppText>
        )}
        <AssignmentStatus assignment={assignment} />
      </Card>
      {assignment.handouts.length > 0 && (
        <Section title={t('assignments.handouts')}>
          {assignment.handouts.map(handout => (
            <AttachmentRow key={handout.id} attachment={handout} />
          ))}
        </Section>
      )}
      {assignment.courseLink !== null && (
        <Section>
          <CourseLinkRow url={assignment.courseLink} />
        </Section>
      )}
      <AssignmentMoodleSection assignment={assignment} />
    </>
  );
}

function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const roomTitle = useRoomSelector(room => room.title);
  const { isOwner, archived } = useParticipation();
  const overview = <AssignmentOverview assignment={assignment} />;
  return (
    <Screen
      title={t('assignments.assignment')}
      subtitle={roomTitle}
      actions={isOwner && !archived && <AssignmentActions assignment={assignment} />}
    >
      {isOwner ? (
        <Roster assignment={assignment} overview={overview} />
      ) : (
        <ScreenScroll>
          {overview}
          {assignment.mySubmission !== undefined && <StudentSubmission assignment={assignment} />}
        </ScreenScroll>
      )}
    </Screen>
  );
}

export function AssignmentDetailScreen({ route }: RouteProps<'AssignmentDetail'>): ReactNode {
  return (
    <AssignmentGate {...route.params}>
      {assignment => <AssignmentDetail assignment={assignment} />}
    </AssignmentGate>
  );
}

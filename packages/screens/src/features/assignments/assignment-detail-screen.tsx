/** An assignment, with the submissions for its teacher and the hand-in for a student. */
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { Card, IconButton, Screen, ScreenScroll, Section, UserText } from '../../ui';
import { CourseLinkRow } from '../rooms/course-link-row';
import { useParticipation, useRoomSelector } from '../rooms/room-gate';
import { StudentSubmission } from '../submissions/student-submission';
import { SubmissionTable } from '../submissions/submission-table';
import { AssignmentGate } from './assignment-gate';
import { AssignmentStatus } from './assignment-status';

function AssignmentOverview({ assignment }: { assignment: Assignment }): ReactNode {
  return (
    <>
      <Card>
        <UserText role="heading" text={assignment.title} variant="title" />
        {assignment.instructions !== '' && (
          <UserText isParagraph selectable text={assignment.instructions} />
        )}
        <AssignmentStatus assignment={assignment} />
      </Card>
      {assignment.courseLink !== null && (
        <Section>
          <CourseLinkRow url={assignment.courseLink} />
        </Section>
      )}
    </>
  );
}

function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roomTitle = useRoomSelector(room => room.title);
  const { isOwner } = useParticipation();
  const params = { roomId: assignment.roomId, assignmentId: assignment.id };
  const overview = <AssignmentOverview assignment={assignment} />;
  return (
    <Screen
      title={t('assignments.assignment')}
      subtitle={roomTitle}
      actions={
        isOwner && (
          <IconButton
            icon={Pencil}
            label={t('assignments.edit')}
            onPress={() => navigation.navigate('EditAssignment', params)}
          />
        )
      }
    >
      {isOwner ? (
        <SubmissionTable assignment={assignment} header={overview} />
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

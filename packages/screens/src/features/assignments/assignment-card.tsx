/** An assignment in a list or in the chat. Pressing it opens the assignment. */
import type { ReactNode } from 'react';
import type { Assignment } from '@halaqa/contract';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Column, Touchable, UserText } from '../../ui';
import { AssignmentStatus } from './assignment-status';

interface AssignmentCardProps {
  assignment: Assignment;
  /** A line above the title, such as the room's name. */
  overline?: string;
}

export function AssignmentCard({ assignment, overline }: AssignmentCardProps): ReactNode {
  const navigation = useAppNavigation();
  const params = { roomId: assignment.roomId, assignmentId: assignment.id };
  return (
    <Touchable onPress={() => navigation.navigate('AssignmentDetail', params)}>
      <Card>
        <Column>
          {overline !== undefined && (
            <UserText text={overline} variant="captionStrong" color="primary" />
          )}
          <UserText text={assignment.title} variant="heading" />
        </Column>
        <AssignmentStatus assignment={assignment} />
      </Card>
    </Touchable>
  );
}

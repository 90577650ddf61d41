/** A room's avatar, title and description, centred. */
import type { ReactNode } from 'react';
import type { RoomListing } from '@halaqa/contract';
import { Avatar, Column, createStyles, Row, UserText } from '../../ui';

interface RoomHeadingProps {
  room: RoomListing;
  /** Shown in a row under the title. */
  children: ReactNode;
}

export function RoomHeading({ room, children }: RoomHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.centered}>
      <Avatar id={room.id} name={room.title} size="huge" />
      <UserText text={room.title} variant="title" align="center" style={styles.fullWidth} />
      <Row wrap style={[styles.centered, styles.fullWidth]}>
        {children}
      </Row>
      {room.description !== '' && (
        <UserText
          selectable
          text={room.description}
          color="secondaryText"
          align="center"
          style={styles.fullWidth}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  fullWidth: { width: '100%' },
}));

/** A room's details, members and settings. Each section decides for whom it shows. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../navigation/routes';
import { Screen, ScreenScroll } from '../../ui';
import { InvitationSection } from '../invitations/invitation-section';
import { MembersSection } from '../members/members-section';
import { RoomMoodleSection } from '../moodle/room-moodle-section';
import { MuteSection } from '../notifications/mute-section';
import { RoomGate } from '../rooms/room-gate';
import { LeaveSection } from './leave-section';
import { OverviewSection } from './overview-section';
import { OwnerSection } from './owner-section';

export function RoomInfoScreen({ route }: RouteProps<'RoomInfo'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RoomGate roomId={route.params.roomId}>
      <Screen title={t('rooms.info')}>
        <ScreenScroll>
          <OverviewSection />
          <InvitationSection />
          <RoomMoodleSection />
          <MuteSection />
          <MembersSection />
          <OwnerSection />
          <LeaveSection />
        </ScreenScroll>
      </Screen>
    </RoomGate>
  );
}

/** Whether a submission is in Moodle, and why not. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HandIn } from '@halaqa/contract';
import { AppText, Column, IconAvatar, Row, UserText } from '../../ui';

const APPEARANCES = {
  in_moodle: { icon: CircleCheck, tone: 'success' },
  waiting: { icon: Clock, tone: 'primary' },
  not_in_moodle: { icon: TriangleAlert, tone: 'warning' },
} as const;

export function HandInStatus({ handIn }: { handIn: HandIn & { displayName?: string } }): ReactNode {
  const { t } = useTranslation();
  const { state, reason, displayName } = handIn;
  return (
    <Row gap="md">
      <IconAvatar {...APPEARANCES[state]} />
      <Column fill>
        {displayName !== undefined && <UserText text={displayName} variant="bodyStrong" />}
        <AppText>{t(`moodleHandIn.states.${state}`)}</AppText>
        {reason && (
          <AppText variant="detail" color="secondaryText">
            {t(`moodleHandIn.reasons.${reason}`)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** The row at the end of "My rooms" that shows or hides the archived rooms. */
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, createStyles, Icon, Row, Tag, Touchable } from '../../ui';

interface ArchivedRoomsToggleProps {
  roomCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ArchivedRoomsToggle({
  roomCount,
  isExpanded,
  onToggle,
}: ArchivedRoomsToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={useStyles().row}>
      <Icon source={Archive} color="secondaryText" />
      <Row fill>
        <AppText variant="label" color="secondaryText">
          {t('rooms.archivedRooms')}
        </AppText>
        <Tag label={String(roomCount)} tone="secondaryText" />
      </Row>
      <Icon source={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

/** Chooses a subset of the roster, and shows the size of each. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterEntry } from '@halaqa/contract';
import { AppText, createStyles, Row, Touchable, useArrowKeys, useIsWideLayout } from '../../ui';
import { filterRoster, ROSTER_FILTERS, type RosterFilter } from './roster-filters';

interface RosterFilterBarProps {
  entries: RosterEntry[];
  value: RosterFilter;
  onChange: (filter: RosterFilter) => void;
}

export function RosterFilterBar({ entries, value, onChange }: RosterFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const getItemProps = useArrowKeys(ROSTER_FILTERS, value, onChange);
  return (
    <Row wrap role="tablist" aria-label={t('roster.filterLabel')}>
      {ROSTER_FILTERS.map(filter => {
        const isSelected = filter === value;
        return (
          <Touchable
            key={filter}
            {...getItemProps(filter)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(filter)}
            style={[styles.chip, !isWide && styles.stretched, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {t(`roster.filters.${filter}`)}
            </AppText>
            <AppText variant="detail" color={isSelected ? 'onPrimary' : 'secondaryText'}>
              {filterRoster(entries, filter).length}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // Three chips to a line.
  stretched: { flexGrow: 1, minWidth: '28%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

/** Steps through the students of a roster. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, createStyles, IconButton, Row } from '../../ui';

interface StudentPagerProps {
  studentIds: string[];
  currentId: string;
  onSelect: (studentId: string) => void;
}

export function StudentPager({ studentIds, currentId, onSelect }: StudentPagerProps): ReactNode {
  const { t } = useTranslation();
  const index = studentIds.indexOf(currentId);
  const previousId = studentIds[index - 1];
  const nextId = studentIds[index + 1];
  return (
    <Row gap="xxl" style={useStyles().bar}>
      <IconButton
        isDirectional
        icon={ChevronLeft}
        variant="secondary"
        label={t('marks.previous')}
        disabled={!previousId}
        onPress={() => previousId && onSelect(previousId)}
      />
      <AppText variant="label">
        {t('marks.position', { position: index + 1, total: studentIds.length })}
      </AppText>
      <IconButton
        isDirectional
        icon={ChevronRight}
        variant="secondary"
        label={t('marks.next')}
        disabled={!nextId}
        onPress={() => nextId && onSelect(nextId)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

/** The frame of a form field: its label, and its hint or error. */
import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Column } from './card';
import { createStyles } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  errorText?: string;
}

export function Field({
  label,
  hint,
  errorText,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {errorText !== undefined && (
        <AppText role="alert" variant="detail" color="danger">
          {errorText}
        </AppText>
      )}
      {errorText === undefined && hint !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

/** The look of an input box, shared with the platforms' own inputs. */
export const useFieldStyles = createStyles(({ colors, spacing, radii, sizes, typography }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // A line height would push the text of a single-line input off centre on iOS.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
}));

import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing, typography} from '../../config';
import {Notice} from '../feedback/Notice';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';

export type FieldProps = {
  label: string;
  /** Shown opposite the label, for example "required" or a character count. */
  hint?: string;
  error?: string;
};

/** The label, hint and error around a form control. */
export function Field({label, hint, error, children}: FieldProps & {children: ReactNode}) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {hint ? (
          <Text variant="metadata" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <Notice isError text={error} /> : null}
    </View>
  );
}

// A thicker border takes its extra point from the padding, so the text does not move.
const THICK_BORDER = {
  borderWidth: sizes.border,
  paddingHorizontal: spacing.md - 1,
  paddingTop: 10,
  paddingBottom: 10,
};

export const useFieldStyles = createThemedStyles(colors => ({
  field: {gap: spacing.xs},
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {maxWidth: '100%'},
  frame: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focusedFrame: {...THICK_BORDER, borderColor: colors.foreground},
  invalidFrame: {...THICK_BORDER, borderColor: colors.error},
  // iOS draws the text of a single-line input below centre when it has a lineHeight.
  text: {...typography.body, lineHeight: undefined, color: colors.foreground},
  multilineText: {minHeight: 112, lineHeight: typography.body.lineHeight, textAlignVertical: 'top'},
}));

import {StyleSheet} from 'react-native';
import {spacing} from '../../config';
import {Text} from '../Text';

type Props = {
  /** True directly below the header, which has its own spacing. */
  isFirst?: boolean;
  children: string;
};

export function SectionLabel({isFirst, children}: Props) {
  return (
    <Text
      role="heading"
      variant="sectionLabel"
      color="textSecondary"
      style={[styles.label, isFirst && styles.firstLabel]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.gutter, paddingBottom: spacing.sm},
  firstLabel: {paddingTop: spacing.sm},
});

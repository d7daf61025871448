import {StyleSheet} from 'react-native';
import {spacing} from '../../config';
import {Text} from '../Text';

export function SectionLabel({children}: {children: string}) {
  return (
    <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.gutter, paddingBottom: spacing.sm},
});

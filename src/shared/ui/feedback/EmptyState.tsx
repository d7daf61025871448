import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config';
import {Illustration, type IllustrationName} from '../icon/Icon';
import {Text} from '../Text';

type Props = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** `Button`s with the next step. */
  children?: ReactNode;
};

export function EmptyState({illustration, title, message, children}: Props) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.section}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.section}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  section: {alignSelf: 'stretch', gap: spacing.sm},
  centered: {textAlign: 'center'},
});

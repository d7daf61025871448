import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {useAnnouncement} from './useAnnouncement';

type Props = {text: string; icon?: IconName; isError?: boolean};

/** A line of secondary text with an icon. An error is announced. */
export function Notice({
  text,
  isError = false,
  icon = isError ? 'warning-box' : 'info-box',
}: Props) {
  const color = isError ? 'error' : 'textSecondary';
  useAnnouncement(isError ? text : undefined);
  return (
    <View accessible role={isError ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="metadata" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: spacing.sm},
  text: {flexShrink: 1},
});

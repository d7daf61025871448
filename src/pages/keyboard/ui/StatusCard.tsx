import {StyleSheet} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Card, Illustration, Stack, Text, useAnnouncement} from '../../../shared/ui';

export function StatusCard({isEnabled}: {isEnabled: boolean}) {
  const {title, message} = t(isEnabled ? 'keyboard.enabled' : 'keyboard.disabled', {
    returnObjects: true,
  });
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <Illustration
        name="computers-devices-electronics-keyboard"
        size={64}
        color={isEnabled ? 'foreground' : 'outline'}
      />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {message}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  text: {flex: 1},
});

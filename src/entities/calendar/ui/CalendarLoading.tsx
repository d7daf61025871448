import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Spinner, Text} from '../../../shared/ui';

export function CalendarLoading() {
  return (
    <View style={styles.container}>
      <Spinner />
      <Text variant="metadata" color="textSecondary" style={styles.label}>
        {t('alarms.calendars.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg},
  label: {textAlign: 'center'},
});

import {StyleSheet, View} from 'react-native';
import {useAlarmChecks, type AlarmCheck} from '../../../features/schedule-alarms';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {
  Card,
  Chip,
  Icon,
  Illustration,
  ListRow,
  SectionLabel,
  Spinner,
  Text,
  useAnnouncement,
} from '../../../shared/ui';

function SummaryCard({problemCount}: {problemCount: number}) {
  const isReady = problemCount === 0;
  const title = t('alarms.diagnostics.problems', {count: problemCount});
  useAnnouncement(title);
  return (
    <Card accessible style={styles.summary}>
      <Illustration
        name={isReady ? 'interface-essential-clock' : 'interface-essential-alarm-bell-off'}
        size={48}
      />
      <View style={styles.summaryText}>
        <Text variant="heading">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {t(isReady ? 'alarms.diagnostics.readyMessage' : 'alarms.diagnostics.problemsMessage')}
        </Text>
      </View>
    </Card>
  );
}

function CheckRow({check, onFix}: {check: AlarmCheck; onFix(): void}) {
  const title = t(`alarms.checks.${check.name}.title`);
  if (check.status === 'granted') {
    return <ListRow icon="check" title={title} value={t('common.on')} />;
  }
  return (
    <ListRow
      leading={<Icon name="warning-box" color="error" />}
      title={title}
      description={t(`alarms.checks.${check.name}.risk`)}
      trailing={
        <Chip
          isPrimary
          label={t('alarms.diagnostics.fix')}
          accessibilityLabel={t('alarms.diagnostics.fixNamed', {name: title})}
          onPress={onFix}
        />
      }
    />
  );
}

export function CheckList() {
  const {checks, failedChecks, fixCheck} = useAlarmChecks();
  if (checks.length === 0) {
    return <Spinner />;
  }
  return (
    <>
      <SummaryCard problemCount={failedChecks.length} />
      <SectionLabel>{t('alarms.diagnostics.permissions')}</SectionLabel>
      {checks.map(check => (
        <CheckRow key={check.name} check={check} onFix={() => fixCheck(check)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  summaryText: {flex: 1},
});

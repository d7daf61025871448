import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {
  Card,
  Icon,
  Illustration,
  ListRow,
  Screen,
  SectionLabel,
  Text,
  type IconName,
} from '../../../shared/ui';

type Topic = 'calendar' | 'keyboard' | 'desktop' | 'wake' | 'receipt' | 'values';

function TopicRow({topic, icon}: {topic: Topic; icon: IconName}) {
  return (
    <ListRow
      leading={
        <View style={styles.topicIcon}>
          <Icon name={icon} />
        </View>
      }
      title={t(`settings.privacy.${topic}.title`)}
      description={t(`settings.privacy.${topic}.description`)}
    />
  );
}

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <Card style={styles.summary}>
        <Illustration name="interface-essential-lock-shield" size={64} />
        <Text variant="heading" style={styles.summaryText}>
          {t('settings.privacy.summary')}
        </Text>
      </Card>
      <SectionLabel>{t('settings.privacy.local')}</SectionLabel>
      <TopicRow topic="calendar" icon="calendar" />
      <TopicRow topic="keyboard" icon="keyboard" />
      <SectionLabel>{t('settings.privacy.encrypted')}</SectionLabel>
      <TopicRow topic="desktop" icon="lock" />
      <SectionLabel>{t('settings.privacy.server')}</SectionLabel>
      <TopicRow topic="wake" icon="bell" />
      <TopicRow topic="receipt" icon="star" />
      <TopicRow topic="values" icon="cloud-sun" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  topicIcon: {alignSelf: 'flex-start'},
  summaryText: {flex: 1},
});

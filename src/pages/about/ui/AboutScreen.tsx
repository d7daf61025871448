import {StyleSheet} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {
  Card,
  Icon,
  Illustration,
  ListRow,
  Screen,
  SectionLabel,
  Text,
  useErrorReporting,
} from '../../../shared/ui';

const CREDITS = [
  {name: 'pixelFont', url: 'https://fonts.google.com/specimen/Press+Start+2P'},
  {name: 'monoFont', url: 'https://www.jetbrains.com/lp/mono/'},
  {name: 'illustrations', url: 'https://github.com/webalys-hq/streamline-vectors'},
  {name: 'icons', url: 'https://github.com/halfmage/pixelarticons'},
  {name: 'weather', url: 'https://open-meteo.com/'},
] as const;

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  const {device, appLifecycle} = useServices();
  const runOperation = useErrorReporting();

  return (
    <Screen title={t('settings.about.title')} onBack={navigation.goBack}>
      <Card style={styles.card}>
        <Illustration name="interface-essential-notification-alert" size={96} />
        <Text variant="pageTitle">{t('settings.about.appName')}</Text>
        <Text variant="metadata" color="textSecondary">
          {t('settings.about.version', {version: device.appVersion})}
        </Text>
      </Card>
      <SectionLabel>{t('settings.about.credits')}</SectionLabel>
      {CREDITS.map(({name, url}) => (
        <ListRow
          key={name}
          title={t(`settings.about.${name}.title`)}
          description={t(`settings.about.${name}.description`)}
          trailing={<Icon name="external-link" color="textSecondary" />}
          onPress={() =>
            runOperation(() => appLifecycle.openUrl(url), t('settings.about.linkFailed'))
          }
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl},
});

import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {usePermission} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Button, Notice, Screen, Stack, useErrorReporting} from '../../../shared/ui';
import {PracticeField} from './PracticeField';
import {StatusCard} from './StatusCard';
import {StepList} from './StepList';

export function KeyboardScreen({navigation}: ScreenProps<'Keyboard'>) {
  const {device, permissions} = useServices();
  const {status} = usePermission('keyboard');
  const runOperation = useErrorReporting();
  const isEnabled = status === 'granted';
  const isDisabled = status !== null && !isEnabled;
  const settingsButton = (
    <Button
      variant={isEnabled ? 'secondary' : 'primary'}
      icon="external-link"
      label={t('keyboard.openSettings')}
      onPress={() =>
        runOperation(() => permissions.openSettings('keyboard'), t('keyboard.openSettingsFailed'))
      }
    />
  );

  return (
    <Screen
      title={t('keyboard.title')}
      onBack={navigation.goBack}
      footer={isDisabled && settingsButton}>
      {status && <StatusCard isEnabled={isEnabled} />}
      {isDisabled && (
        <StepList
          title={t('keyboard.enableTitle')}
          steps={t(`keyboard.enableSteps.${device.platform}`, {returnObjects: true})}
        />
      )}
      {isEnabled && (
        <View style={styles.section}>
          <PracticeField />
        </View>
      )}
      <StepList
        title={t('keyboard.usageTitle')}
        steps={[
          t('keyboard.usageSteps.typeKeyword'),
          t(`keyboard.usageSteps.switchKeyboard.${device.platform}`),
          t('keyboard.usageSteps.tapTemplate'),
          t('keyboard.usageSteps.fillBlanks'),
        ]}
      />
      <Stack gap="gutter" style={styles.section}>
        <Notice icon="lock" text={t('settings.privacy.keyboard.description')} />
        {/* A footer would stay above the keyboard and cover the practice field on a small phone. */}
        {isEnabled && settingsButton}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({section: {paddingTop: spacing.gutter}});

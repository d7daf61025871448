import {useState} from 'react';
import {View} from 'react-native';
import {MAX_USER_NAME_LENGTH, selectSettings, updateSettings} from '../../../entities/settings';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, usePermission} from '../../../shared/lib';
import {useServices, type PermissionName} from '../../../shared/services';
import {Banner, TextField, useErrorReporting} from '../../../shared/ui';
import {CalendarPicker} from '../../../widgets/calendar-picker';
import {OnboardingStep, type StepProps} from './OnboardingStep';

/** Returns a function that shows the system prompts of `names` in turn, then calls `onNext`. */
function usePermissionPrompts(names: PermissionName[], onNext: () => void) {
  const {permissions} = useServices();
  const runOperation = useErrorReporting();
  return () =>
    runOperation(async () => {
      for (const name of names) {
        await permissions.requestPermission(name);
      }
      onNext();
    }, t('onboarding.requestFailed'));
}

export function NameStep(props: StepProps) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const [userName, setUserName] = useState(useAppSelector(selectSettings).userName);
  const saveName = () =>
    runOperation(async () => {
      await dispatch(updateSettings({userName: userName.trim()}));
      props.onNext();
    });

  return (
    <OnboardingStep
      {...props}
      illustration="content-files-notepad"
      text={t('onboarding.name', {returnObjects: true})}
      onContinue={saveName}>
      <TextField
        label={t('onboarding.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_USER_NAME_LENGTH}
        value={userName}
        onChangeText={setUserName}
        onSubmitEditing={saveName}
      />
    </OnboardingStep>
  );
}

export function CalendarPermissionStep(props: StepProps) {
  const requestPermissions = usePermissionPrompts(['calendar'], props.onNext);
  return (
    <OnboardingStep
      {...props}
      illustration="interface-essential-calendar-appointment"
      text={t('onboarding.calendar', {returnObjects: true})}
      onContinue={requestPermissions}
    />
  );
}

export function CalendarChoiceStep(props: StepProps) {
  return (
    <OnboardingStep
      {...props}
      text={t('onboarding.calendarChoice', {returnObjects: true})}
      onContinue={props.onNext}>
      <View>
        <CalendarPicker />
      </View>
    </OnboardingStep>
  );
}

export function AlarmsStep(props: StepProps) {
  const requestPermissions = usePermissionPrompts(['notifications', 'alarms'], props.onNext);
  return (
    <OnboardingStep
      {...props}
      illustration="interface-essential-notification-alert"
      noteIcon="pause"
      text={t('onboarding.alarms', {returnObjects: true})}
      onContinue={requestPermissions}
    />
  );
}

export function KeyboardStep(props: StepProps) {
  const {permissions} = useServices();
  const runOperation = useErrorReporting();
  const isEnabled = usePermission('keyboard').status === 'granted';
  const openSettings = () =>
    runOperation(() => permissions.openSettings('keyboard'), t('onboarding.requestFailed'));

  return (
    <OnboardingStep
      {...props}
      illustration="computers-devices-electronics-keyboard"
      text={t('onboarding.keyboard', {returnObjects: true})}
      continueLabel={t(isEnabled ? 'onboarding.finish' : 'onboarding.keyboard.enable')}
      onContinue={isEnabled ? props.onNext : openSettings}>
      {isEnabled && <Banner icon="check" title={t('onboarding.keyboard.enabled')} />}
    </OnboardingStep>
  );
}

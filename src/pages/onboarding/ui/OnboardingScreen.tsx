import {updateSettings} from '../../../entities/settings';
import {useAppDispatch} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {useErrorReporting} from '../../../shared/ui';
import {
  AlarmsStep,
  CalendarChoiceStep,
  CalendarPermissionStep,
  KeyboardStep,
  NameStep,
} from './steps';

const STEPS = [NameStep, CalendarPermissionStep, CalendarChoiceStep, AlarmsStep, KeyboardStep];

/** Each step is its own stack entry, so the system's back gesture returns to the previous one. */
export function OnboardingScreen({navigation, route}: ScreenProps<'Onboarding'>) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const {permissions} = useServices();
  const stepIndex = route.params?.stepIndex ?? 0;
  const Step = STEPS[stepIndex] ?? NameStep;

  async function openNextStep() {
    const nextStep = STEPS[stepIndex + 1];
    if (!nextStep) {
      await dispatch(updateSettings({isOnboardingComplete: true}));
      return;
    }
    const isUnavailable =
      nextStep === CalendarChoiceStep && (await permissions.getStatus('calendar')) !== 'granted';
    navigation.navigate('Onboarding', {stepIndex: stepIndex + (isUnavailable ? 2 : 1)});
  }

  return (
    <Step
      stepNumber={stepIndex + 1}
      stepCount={STEPS.length}
      onNext={() => runOperation(openNextStep)}
    />
  );
}

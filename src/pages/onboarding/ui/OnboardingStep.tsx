import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {
  BlockProgress,
  Button,
  Illustration,
  Notice,
  Screen,
  Stack,
  Text,
  useAnnouncement,
  type IconName,
  type IllustrationName,
} from '../../../shared/ui';

export type StepProps = {stepNumber: number; stepCount: number; onNext(): void};

type Props = StepProps & {
  illustration?: IllustrationName;
  text: {title: string; message: string; note?: string};
  noteIcon?: IconName;
  continueLabel?: string;
  onContinue(): void;
  children?: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  stepCount,
  onNext,
  illustration,
  text,
  noteIcon = 'lock',
  continueLabel = t('onboarding.continue'),
  onContinue,
  children,
}: Props) {
  useAnnouncement(text.title);
  return (
    <Screen
      footer={
        <>
          <Button label={continueLabel} onPress={onContinue} />
          <Button variant="text" label={t('onboarding.skip')} onPress={onNext} />
        </>
      }>
      <View style={styles.header}>
        <View style={styles.progress}>
          <BlockProgress
            label={t('onboarding.progressLabel')}
            progress={stepNumber / stepCount}
            blockCount={stepCount}
          />
        </View>
        <Text variant="metadata" color="textSecondary">
          {t('onboarding.progress', {stepNumber, stepCount})}
        </Text>
      </View>
      <Stack gap="xl" style={styles.content}>
        {illustration && <Illustration name={illustration} />}
        <Stack gap="lg">
          <Text role="heading" variant="pageTitle" style={styles.title}>
            {text.title}
          </Text>
          <Text>{text.message}</Text>
        </Stack>
        {children}
        {text.note && <Notice icon={noteIcon} text={text.note} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center'},
  title: {maxWidth: 264},
});

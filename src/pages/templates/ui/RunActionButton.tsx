import type {Template} from '@keychime/protocol';
import {StyleSheet} from 'react-native';
import {runTemplateAction, useActionRunner} from '../../../features/run-desktop-action';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {IconCircle, Spinner, SpringPressable} from '../../../shared/ui';

/** Runs `template` on the desktop, or calls `onFill` if a required blank cannot fill itself. */
export function RunActionButton({template, onFill}: {template: Template; onFill(): void}) {
  const navigation = useAppNavigation();
  const {isRunning, runAction, retryDialog} = useActionRunner({
    onFill,
    onSubscribe: () => navigation.navigate('PaidTier'),
  });
  return (
    <>
      <SpringPressable
        aria-label={t('desktop.action.runTemplate', {title: template.title})}
        aria-busy={isRunning}
        disabled={isRunning}
        onPress={() => runAction(runTemplateAction({templateId: template.id}))}
        style={styles.button}>
        {isRunning ? <Spinner /> : <IconCircle name="zap" />}
      </SpringPressable>
      {retryDialog}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: spacing.sm,
    marginRight: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

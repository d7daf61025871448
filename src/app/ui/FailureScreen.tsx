import {t} from '../../shared/i18n';
import {Button, EmptyState, Screen} from '../../shared/ui';

const ILLUSTRATIONS = {
  crash: 'coding-apps-websites-programming-bug',
  loadFailure: 'interface-essential-floppy-disk',
} as const;

export function FailureScreen({
  kind,
  onRetry,
}: {
  kind: keyof typeof ILLUSTRATIONS;
  onRetry(): void;
}) {
  return (
    <Screen>
      <EmptyState
        illustration={ILLUSTRATIONS[kind]}
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

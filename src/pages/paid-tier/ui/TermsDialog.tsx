import {t} from '../../../shared/i18n';
import {useServices} from '../../../shared/services';
import {Button, Dialog, Text} from '../../../shared/ui';

const PARAGRAPHS = ['service', 'payment', 'cancellation', 'coverage'] as const;

export function TermsDialog({onDismiss}: {onDismiss(): void}) {
  const {platform} = useServices().device;
  const store = t(`paidTier.terms.stores.${platform}`);
  return (
    <Dialog title={t('paidTier.terms.title')} onDismiss={onDismiss}>
      {PARAGRAPHS.map(paragraph => (
        <Text key={paragraph} variant="metadata">
          {t(`paidTier.terms.paragraphs.${paragraph}`, {store})}
        </Text>
      ))}
      <Button label={t('common.close')} onPress={onDismiss} />
    </Dialog>
  );
}

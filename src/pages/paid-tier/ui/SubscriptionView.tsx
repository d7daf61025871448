import {selectEntitlement} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import {formatDate, toLocalDate, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Button, Card, ListRow, useErrorReporting} from '../../../shared/ui';
import {TierLayout} from './TierLayout';

export function SubscriptionView() {
  const {billing} = useServices();
  const runOperation = useErrorReporting();
  const {locale, timeZone} = useRegionalSettings();
  const {tier, period, expiresAt} = useAppSelector(selectEntitlement);

  return (
    <TierLayout
      actions={
        <Button
          variant="secondary"
          icon="external-link"
          label={t('paidTier.manage')}
          onPress={() =>
            runOperation(() => billing.openSubscriptionManagement(), t('paidTier.manageFailed'))
          }
        />
      }>
      {tier === 'paid' && (
        <Card accessible>
          <ListRow
            icon="star"
            title={t(`paidTier.periods.${period}.title`)}
            description={t('paidTier.paidUntil', {
              date: formatDate(toLocalDate(expiresAt, timeZone), locale, {
                day: 'numeric',
                month: 'long',
                year: 'numeric',
              }),
            })}
          />
        </Card>
      )}
    </TierLayout>
  );
}

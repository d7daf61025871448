import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {ConnectionBanner, selectDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {ListRow, Screen, SectionLabel, Stack} from '../../../shared/ui';
import {DesktopCard} from './DesktopCard';
import {RenameRow} from './RenameRow';
import {SyncRow} from './SyncRow';
import {UnpairButton} from './UnpairButton';

const formatList = (names: string[]) => names.join(', ') || t('desktop.details.none');

export function PairedDesktopScreen({navigation, route}: ScreenProps<'PairedDesktop'>) {
  const desktop = useAppSelector(state => selectDesktop(state, route.params.desktopId));
  const isRemoved = !desktop;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isRemoved, navigation]);
  if (isRemoved) {
    return null;
  }

  return (
    <Screen
      title={t('desktop.title')}
      onBack={navigation.goBack}
      footer={<UnpairButton desktop={desktop} />}>
      <Stack>
        <DesktopCard desktop={desktop} />
        <ConnectionBanner desktop={desktop} />
      </Stack>

      <SectionLabel>{t('desktop.details.sections.pairing')}</SectionLabel>
      <RenameRow desktop={desktop} />
      <SyncRow desktopId={desktop.id} />
      <ListRow icon="smartphone" title={t('desktop.details.phoneName')} value={desktop.phoneName} />

      <SectionLabel>{t('desktop.details.sections.offers')}</SectionLabel>
      <ListRow
        icon="search"
        title={t('desktop.details.sources')}
        description={formatList(desktop.sourceKinds.map(kind => t(`desktop.kinds.${kind}`)))}
      />
      <ListRow
        icon="zap"
        title={t('desktop.details.actions')}
        description={formatList(desktop.actions)}
      />
      <ListRow
        icon="star"
        title={t('desktop.details.tier')}
        value={t(desktop.hasPaidTier ? 'desktop.details.paid' : 'desktop.details.free')}
      />
    </Screen>
  );
}

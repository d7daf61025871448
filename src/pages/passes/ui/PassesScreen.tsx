import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {probeDesktops, selectDesktops} from '../../../entities/desktop';
import {selectPasses} from '../../../entities/pass';
import {checkPasses, selectIsCheckingPasses} from '../../../features/check-passes';
import {sizes} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {EmptyState, IconButton, Screen, Spinner, Stack} from '../../../shared/ui';
import {DesktopStatus} from './DesktopStatus';
import {ModeSelector} from './ModeSelector';
import {NotificationBanner} from './NotificationBanner';
import {PairingPrompt} from './PairingPrompt';
import {PassList} from './PassList';

function CheckButton({onPress}: {onPress(): void}) {
  return useAppSelector(selectIsCheckingPasses) ? (
    <View style={styles.spinner}>
      <Spinner label={t('passes.checking')} />
    </View>
  ) : (
    <IconButton icon="reload" label={t('passes.checkNow')} onPress={onPress} />
  );
}

export function PassesScreen({navigation}: ScreenProps<'Passes'>) {
  const dispatch = useAppDispatch();
  const desktops = useAppSelector(selectDesktops);
  const passes = useAppSelector(selectPasses);
  const isPaired = desktops.length > 0;
  const hasPasses = passes.length > 0;

  useEffect(() => {
    dispatch(checkPasses());
  }, [dispatch]);

  function startCheck() {
    dispatch(probeDesktops());
    dispatch(checkPasses());
  }

  return (
    <Screen
      title={t('passes.title')}
      onBack={navigation.goBack}
      actions={isPaired && <CheckButton onPress={startCheck} />}>
      {isPaired ? (
        <Stack>
          <ModeSelector />
          {desktops.map(desktop => (
            <DesktopStatus key={desktop.id} desktop={desktop} onRetry={startCheck} />
          ))}
          <NotificationBanner />
        </Stack>
      ) : (
        <PairingPrompt isCompact={hasPasses} />
      )}
      {hasPasses && <PassList passes={passes} />}
      {isPaired && !hasPasses && (
        <EmptyState
          illustration="entertainment-events-hobbies-ticket"
          title={t('passes.empty.title')}
          message={t('passes.empty.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({spinner: {width: sizes.touchTarget}});

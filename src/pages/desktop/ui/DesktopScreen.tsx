import {StyleSheet, View} from 'react-native';
import {selectActiveDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, EmptyState, IconButton, Notice, Screen} from '../../../shared/ui';
import {DesktopSwitcher} from './DesktopSwitcher';
import {SearchPane} from './SearchPane';

export function DesktopScreen() {
  const navigation = useAppNavigation();
  const desktop = useAppSelector(selectActiveDesktop);

  return (
    <Screen
      title={t('desktop.title')}
      isScrollable={!desktop}
      actions={
        <>
          <DesktopSwitcher />
          <IconButton
            icon="wallet"
            label={t('desktop.passes')}
            onPress={() => navigation.navigate('Passes')}
          />
        </>
      }>
      {desktop ? (
        <SearchPane desktop={desktop} />
      ) : (
        <EmptyState
          illustration="computer-old-electronics"
          title={t('desktop.empty.title')}
          message={t('desktop.empty.message')}>
          <Button
            icon="plus"
            label={t('settings.pairDesktop')}
            onPress={() => navigation.navigate('Pairing')}
          />
          <View style={styles.privacyNote}>
            <Notice icon="lock" text={t('desktop.empty.privacy')} />
          </View>
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {alignSelf: 'center', maxWidth: '100%', paddingTop: spacing.sm},
});

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  isConnected,
  selectDesktops,
  setActiveDesktop,
  useLiveConnection,
  type PairedDesktop,
} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {Chip, Menu, Notice, useErrorReporting} from '../../../shared/ui';

function DesktopSwitcher({activeId}: {activeId: string}) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const desktops = useAppSelector(selectDesktops);
  const [isOpen, setIsOpen] = useState(false);
  if (desktops.length < 2) {
    return null;
  }
  return (
    <>
      <Chip
        label={t('desktop.switch')}
        accessibilityLabel={t('desktop.switchDesktop')}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          title={t('desktop.switchDesktop')}
          items={desktops.map(({id, name}) => ({
            label: name,
            icon: 'monitor',
            isSelected: id === activeId,
            onPress: () => runOperation(() => dispatch(setActiveDesktop(id))),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function StatusLine({desktop: {id, name}}: {desktop: PairedDesktop}) {
  const {status} = useLiveConnection(id);
  const parts = {name, status: t(`desktop.statuses.${status}`)};
  return (
    <View style={styles.line}>
      <View style={styles.status}>
        {isConnected(status) ? (
          <Notice icon="lock" text={t('desktop.encryptedStatusLine', parts)} />
        ) : (
          <Notice icon="monitor" text={t('desktop.statusLine', parts)} />
        )}
      </View>
      <DesktopSwitcher activeId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  status: {flex: 1},
});

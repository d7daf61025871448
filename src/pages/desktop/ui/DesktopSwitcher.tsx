import {useState} from 'react';
import {selectActiveDesktop, selectDesktops, setActiveDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {IconButton, Menu, useErrorReporting} from '../../../shared/ui';

export function DesktopSwitcher() {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const desktops = useAppSelector(selectDesktops);
  const activeDesktop = useAppSelector(selectActiveDesktop);
  const [isOpen, setIsOpen] = useState(false);
  if (desktops.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="monitor"
        label={t('desktop.switchDesktop')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          title={t('desktop.switchDesktop')}
          items={desktops.map(({id, name}) => ({
            label: name,
            icon: 'monitor',
            isSelected: id === activeDesktop?.id,
            onPress: () => runOperation(() => dispatch(setActiveDesktop(id))),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

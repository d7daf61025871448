import {useState} from 'react';
import {MAX_USER_NAME_LENGTH, selectSettings, updateSettings} from '../../../entities/settings';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, usePermission} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {
  ListRow,
  PromptDialog,
  Screen,
  SectionLabel,
  SwitchRow,
  useErrorReporting,
} from '../../../shared/ui';
import {DesktopRows} from './DesktopRows';
import {PaidTierRow} from './PaidTierRow';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runOperation = useErrorReporting();
  const {appVersion} = useServices().device;
  const settings = useAppSelector(selectSettings);
  const keyboardStatus = usePermission('keyboard').status;
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <SectionLabel isFirst>{t('settings.sections.you')}</SectionLabel>
      <ListRow
        icon="user"
        title={t('settings.name')}
        value={settings.userName || t('settings.nameUnset')}
        onPress={() => setIsEditingName(true)}
      />
      <ListRow
        icon="keyboard"
        title={t('settings.keyboard')}
        value={t(keyboardStatus === 'granted' ? 'common.on' : 'common.off')}
        onPress={() => navigation.navigate('Keyboard')}
      />
      <ListRow
        icon="robot"
        title={t('settings.automation')}
        onPress={() => navigation.navigate('Automation')}
      />
      <ListRow
        icon="colors-swatch"
        title={t('settings.theme.title')}
        value={t(`settings.theme.names.${settings.themeName}`)}
        onPress={() => navigation.navigate('Theme')}
      />
      <SwitchRow
        icon="vibrate"
        title={t('settings.haptics')}
        isOn={settings.isHapticsEnabled}
        onChange={isHapticsEnabled =>
          runOperation(() => dispatch(updateSettings({isHapticsEnabled})))
        }
      />

      <SectionLabel>{t('settings.sections.desktops')}</SectionLabel>
      <DesktopRows />
      <PaidTierRow />

      <SectionLabel>{t('settings.sections.data')}</SectionLabel>
      <ListRow
        icon="download"
        title={t('templates.menu.importExport')}
        onPress={() => navigation.navigate('ImportExport')}
      />
      <ListRow
        icon="lock"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="info-box"
        title={t('settings.about.title')}
        value={appVersion}
        onPress={() => navigation.navigate('About')}
      />

      {isEditingName && (
        <PromptDialog
          title={t('settings.nameTitle')}
          label={t('settings.name')}
          initialValue={settings.userName}
          inputProps={{
            autoComplete: 'name',
            autoCapitalize: 'words',
            maxLength: MAX_USER_NAME_LENGTH,
          }}
          onSubmit={userName => dispatch(updateSettings({userName}))}
          onDismiss={() => setIsEditingName(false)}
        />
      )}
    </Screen>
  );
}

import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {IconCircle, ListRow, Notice, Screen, SectionLabel} from '../../../shared/ui';
import {CopyRow} from './CopyRow';
import {IntentSection} from './IntentSection';

const ENTRY_POINTS = [
  {name: 'voice', icon: 'mic'},
  {name: 'controls', icon: 'grid-2x2-2'},
  {name: 'shortcuts', icon: 'smartphone'},
] as const;

const LINKS = [
  {name: 'fill', url: 'keychime://fill?name=Signature'},
  {name: 'run', url: 'keychime://run?name=Note&text=Hi'},
  {name: 'pauseNextEvent', url: 'keychime://pause?period=nextEvent'},
  {name: 'pauseHour', url: 'keychime://pause?period=hour'},
  {name: 'pauseEvening', url: 'keychime://pause?period=evening'},
  {name: 'newTemplate', url: 'keychime://templates/new'},
  {name: 'templates', url: 'keychime://templates'},
  {name: 'alarms', url: 'keychime://alarms'},
  {name: 'agenda', url: 'keychime://agenda'},
  {name: 'passes', url: 'keychime://passes'},
] as const;

export function AutomationScreen({navigation}: ScreenProps<'Automation'>) {
  const {platform} = useServices().device;
  return (
    <Screen title={t('transfer.automation.title')} onBack={navigation.goBack}>
      <SectionLabel isFirst>{t('transfer.automation.entryPoints')}</SectionLabel>
      {ENTRY_POINTS.map(({name, icon}) => (
        <ListRow
          key={name}
          leading={<IconCircle name={icon} />}
          title={t(`transfer.automation.${platform}.${name}.title`)}
          description={t(`transfer.automation.${platform}.${name}.hint`)}
        />
      ))}
      <ListRow
        leading={<IconCircle name="share" />}
        title={t('transfer.automation.shareSheet.title')}
        description={t('transfer.automation.shareSheet.hint')}
      />
      {platform === 'android' && <IntentSection />}
      <SectionLabel>{t('transfer.automation.links')}</SectionLabel>
      <Notice text={t('transfer.automation.linksHint')} />
      {LINKS.map(({name, url}) => (
        <CopyRow key={name} label={t(`transfer.automation.linkNames.${name}`)} value={url} />
      ))}
    </Screen>
  );
}

import type {Template} from '@keychime/protocol';
import {
  findLinkedTemplate,
  parseAppLink,
  type PauseLink,
  type TemplateLink,
} from '../../features/follow-link';
import {t} from '../../shared/i18n';
import type {RootStackParamList, ScreenProps, TabParamList} from '../../shared/navigation';
import type {EventOfType} from './drainEvents';

export const ENTRY_EVENT_TYPES = [
  'linkOpened',
  'contentShared',
  'fileOpened',
  'fillRequested',
] as const;

/** These hold typed text, received content or a ringing alarm, so a link never closes them. */
const PROTECTED_ROUTES: (keyof RootStackParamList)[] = [
  'TemplateEditor',
  'FillSheet',
  'Keyboard',
  'Pairing',
  'PairedDesktop',
  'ShareTarget',
  'ImportPreview',
  'AlarmSettings',
  'AlarmRinging',
];

type RoutingContext = {
  navigation: ScreenProps<'Tabs'>['navigation'];
  templates: Template[];
  showWarning(text: string): void;
  requestPause(period: PauseLink['period']): void;
};

/** Selects `tab`, and closes the screens above it unless one of them is protected. */
function openTab(
  {navigation, showWarning}: RoutingContext,
  tab: keyof TabParamList,
  deferralText?: string,
): void {
  if (navigation.getState().routes.some(({name}) => PROTECTED_ROUTES.includes(name))) {
    navigation.setParams({screen: tab});
    showWarning(deferralText ?? t('transfer.links.deferredTab', {tab: t(`common.tabs.${tab}`)}));
  } else {
    navigation.popTo('Tabs', {screen: tab});
  }
}

function openFillSheet(
  context: RoutingContext,
  reference: TemplateLink['template'],
  input: Pick<RootStackParamList['FillSheet'], 'content' | 'values'>,
): void {
  const {template, failureText} = findLinkedTemplate(context.templates, reference);
  if (!template) {
    return context.showWarning(failureText);
  }
  // On the Keyboard page the request comes from this app's own practice field.
  const isPractice = context.navigation.getState().routes.at(-1)?.name === 'Keyboard';
  const origin = isPractice ? undefined : 'otherApp';
  context.navigation.push('FillSheet', {...input, templateId: template.id, origin});
}

function openLink(context: RoutingContext, url: string): void {
  const {navigation} = context;
  const link = parseAppLink(url);
  switch (link?.kind) {
    case 'templates':
      return openTab(context, 'Templates');
    case 'alarms':
      return openTab(context, 'Alarms');
    case 'templates/new':
      return navigation.push('TemplateEditor');
    case 'agenda':
      return navigation.navigate('Agenda');
    case 'passes':
      return navigation.navigate('Passes');
    case 'pair':
      return navigation.push('Pairing', {link: url});
    case 'fill':
    case 'run':
      return openFillSheet(context, link.template, {content: link.content});
    case 'pause':
      context.requestPause(link.period);
      return openTab(context, 'Alarms', t('transfer.links.deferredPause'));
    case undefined:
      return context.showWarning(t('transfer.links.unknown'));
  }
}

/** Opens the screen for `event`. It pushes, because `navigate` would reuse an open form. */
export function routeEntryEvent(
  context: RoutingContext,
  event: EventOfType<(typeof ENTRY_EVENT_TYPES)[number]>,
): void {
  const {navigation, templates} = context;
  switch (event.type) {
    case 'linkOpened':
      return openLink(context, event.url);
    case 'contentShared': {
      const {content, templateId} = event;
      // A sharing shortcut can outlive its template.
      const template = templates.find(({id}) => id === templateId);
      return template
        ? openFillSheet(context, template, {content})
        : navigation.push('ShareTarget', {content});
    }
    case 'fileOpened': {
      const {fileName, byteCount, fileUri} = event;
      return navigation.push('ImportPreview', {file: {fileName, byteCount, fileUri}});
    }
    case 'fillRequested':
      return openFillSheet(
        context,
        {id: event.templateId},
        {content: event.content, values: event.values},
      );
  }
}

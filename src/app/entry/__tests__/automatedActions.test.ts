import {startPairedApp} from '../../../../test/startPairedApp';
import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import {addTemplates} from '../../../entities/template';
import {readAutomationToken, setAutomationEnabled} from '../../../features/authorize-automation';
import {runBackgroundTask} from '../../model/backgroundTask';

const ACTING_TEMPLATE = buildDraft({
  title: 'Idea',
  body: 'Idea: {{text}}',
  blanks: [buildBlank('text', {source: 'shared'})],
  isAction: true,
  desktopAction: 'Append to a note',
});

async function broadcastLink(url: string, tokenOverride?: string) {
  const {store, services, desktop} = await startPairedApp();
  await store.dispatch(addTemplates([ACTING_TEMPLATE]));
  await store.dispatch(setAutomationEnabled(true));
  const token = tokenOverride ?? (await store.dispatch(readAutomationToken())) ?? '';
  services.nativeEvents.queueEvent({type: 'automationRequested', url, token});
  await store.dispatch(runBackgroundTask());
  return {effects: desktop.listEffects(), notifications: services.notifications.shownNotifications};
}

it('runs the desktop action once with the text parameter', async () => {
  expect(await broadcastLink('keychime://run?name=idea&text=tea')).toMatchObject({
    effects: [{detail: 'Idea: tea'}],
    notifications: [],
  });
});

it('runs no desktop action with a wrong token', async () => {
  const {effects} = await broadcastLink('keychime://run?name=idea&text=tea', 'other-token');

  expect(effects).toEqual([]);
});

it('offers the Fill Sheet when a required blank has no value', async () => {
  const url = 'keychime://run?name=idea';

  expect(await broadcastLink(url)).toMatchObject({
    effects: [],
    notifications: [{title: 'Idea', url}],
  });
});

import {cpSync, rmSync} from 'node:fs';
import {millisecondsInMinute} from 'date-fns/constants';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {loseReplyAfter} from '../../../../test/networkFaults';
import {startTestApp} from '../../../../test/renderApp';
import {
  pairWithDesktop,
  startPairedApp,
  startTestDesktop,
  startTestPhone,
  type PairedApp,
} from '../../../../test/startPairedApp';
import {buildDraft} from '../../../../test/templateBuilders';
import type {AppStore} from '../../../app';
import {runBackgroundTask} from '../../../app/model/backgroundTask';
import {addTemplates, editTemplate, selectTemplates} from '../../../entities/template';
import {selectSyncState, syncTemplates} from '..';

const getPhoneBodies = (store: AppStore) => selectTemplates(store.getState()).map(({body}) => body);
const getDesktopBodies = async (desktop: PairedApp['desktop']) =>
  (await desktop.listTemplates()).map(({body}) => body);

afterEach(() => jest.restoreAllMocks());

it('gives phone A an edit that phone B made before the last sync of A and uploaded after it', async () => {
  const {store: storeA, services: servicesA, desktop} = await startPairedApp();
  const template = await desktop.saveTemplate({title: 'Greeting', body: 'Original'});
  const {store: storeB, services: servicesB} = await startTestPhone(null);
  await pairWithDesktop(storeB, desktop);
  servicesB.network.currentNetwork.setValue('offline');
  await storeB.dispatch(editTemplate(template, buildDraft({body: 'Edited on B'})));
  servicesA.clock.advanceTime(5 * millisecondsInMinute);
  await storeA.dispatch(syncTemplates());
  servicesB.network.currentNetwork.setValue('homeWifi');
  await storeB.dispatch(syncTemplates());

  await storeA.dispatch(syncTemplates());

  expect(getPhoneBodies(storeA)).toEqual(['Edited on B']);
});

it('brings a desktop that was restored from an old backup up to date', async () => {
  const {store, desktop} = await startPairedApp();
  const stateDirectory = `${desktop.dataDirectory}/daemon`;
  const backupDirectory = `${desktop.dataDirectory}/backup`;
  await desktop.saveTemplate({title: 'Greeting', body: 'Old'});
  await desktop.stop();
  cpSync(stateDirectory, backupDirectory, {recursive: true});
  await desktop.start();
  await desktop.saveTemplate({title: 'Greeting', body: 'New'});
  await store.dispatch(syncTemplates());
  await desktop.stop();
  rmSync(stateDirectory, {recursive: true});
  cpSync(backupDirectory, stateDirectory, {recursive: true});
  await desktop.start();

  await store.dispatch(syncTemplates());

  expect(await getDesktopBodies(desktop)).toEqual(['New']);
  expect(getPhoneBodies(store)).toEqual(['New']);
});

it('propagates a template from one desktop to another within one call', async () => {
  const {store, desktop} = await startPairedApp();
  const secondDesktop = await startTestDesktop();
  await pairWithDesktop(store, secondDesktop);
  await desktop.saveTemplate({title: 'Greeting', body: 'Hello'});

  await store.dispatch(syncTemplates());

  expect(await getDesktopBodies(secondDesktop)).toEqual(['Hello']);
});

it('receives a desktop edit on a wake-up', async () => {
  const {store, desktop} = await startPairedApp();
  await desktop.saveTemplate({title: 'Greeting', body: 'Hello'});

  await store.dispatch(runBackgroundTask());

  expect(getPhoneBodies(store)).toEqual(['Hello']);
});

it('sends an offline edit when the phone returns home', async () => {
  const {store, services, desktop} = await startPairedApp();
  services.network.currentNetwork.setValue('offline');
  await store.dispatch(addTemplates([buildDraft({body: 'Offline'})]));
  await store.dispatch(syncTemplates());

  services.network.currentNetwork.setValue('homeWifi');

  await waitUntil(async () => (await getDesktopBodies(desktop)).length);
  expect(await getDesktopBodies(desktop)).toEqual(['Offline']);
});

it('serves ten concurrent calls with one request', async () => {
  const {store, services} = await startPairedApp();
  services.http.attemptedRequests.length = 0;

  await Promise.all(Array.from({length: 10}, () => store.dispatch(syncTemplates())));

  expect(services.http.attemptedRequests).toHaveLength(1);
});

it('converges without duplicates after a lost reply and a restart of the app', async () => {
  const app = await startPairedApp();
  await app.desktop.saveTemplate({title: 'A', body: 'Desktop'});
  loseReplyAfter(app, async () => (await getDesktopBodies(app.desktop)).length === 2);
  await app.store.dispatch(addTemplates([buildDraft({title: 'B', body: 'Phone'})]));
  await app.store.dispatch(syncTemplates());
  expect(getPhoneBodies(app.store)).toEqual(['Phone']);
  // The new process has its own network, so the old store stays offline.
  const {network, http} = (await startTestPhone(null)).services;
  const {store} = await startTestApp({...app.services, network, http});

  await store.dispatch(syncTemplates());

  expect(getPhoneBodies(store)).toEqual(['Desktop', 'Phone']);
  expect(await getDesktopBodies(app.desktop)).toHaveLength(2);
});

it('reports storageFailed and changes nothing while the storage is full', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {store, services, desktop, desktopId} = await startPairedApp();
  await desktop.saveTemplate({title: 'Greeting', body: 'Hello'});
  services.storageCondition.setValue('full');

  await store.dispatch(syncTemplates());

  expect(selectSyncState(store.getState(), desktopId).status).toBe('storageFailed');
  expect(getPhoneBodies(store)).toEqual([]);
});

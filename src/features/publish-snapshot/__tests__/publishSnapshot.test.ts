import {waitFor} from '@testing-library/react-native';
import {Mutex} from 'async-mutex';
import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';
import {startTestApp} from '../../../../test/renderApp';
import {buildDraft} from '../../../../test/templateBuilders';
import {updateSettings} from '../../../entities/settings';
import {addTemplates} from '../../../entities/template';
import {offerResultToKeyboard, refreshSnapshot} from '../model/publishSnapshot';

const RESULT = {templateId: 'late', text: 'Hi Priya'};

describe('publishing', () => {
  it('publishes added templates in display order', async () => {
    const {store, services} = await startTestApp();

    await store.dispatch(addTemplates([buildDraft({title: 'Zoo'}), buildDraft({title: 'Art'})]));

    await waitFor(() =>
      expect(services.templateHost.getSnapshot()).toMatchObject({
        templates: [{title: 'Art'}, {title: 'Zoo'}],
      }),
    );
  });

  it('publishes a changed theme', async () => {
    const {store, services} = await startTestApp();

    await store.dispatch(updateSettings({themeName: 'black'}));

    await waitFor(() =>
      expect(services.templateHost.getSnapshot()).toHaveProperty(
        'appearance.light.background',
        '#000000',
      ),
    );
  });

  it('publishes a changed locale at the next refresh', async () => {
    const {store, services} = await startTestApp();
    await store.dispatch(refreshSnapshot());
    services.device.regionalSettings.setValue({
      ...services.device.getRegionalSettings(),
      locale: 'de-DE',
    });

    await store.dispatch(refreshSnapshot());

    expect(services.templateHost.getSnapshot()).toMatchObject({locale: 'de-DE'});
  });

  it('writes nothing when no input has changed', async () => {
    const {store, services} = await startTestApp();
    await store.dispatch(refreshSnapshot());
    const publishSnapshot = jest.spyOn(services.templateHost, 'publishSnapshot');

    await store.dispatch(updateSettings({isHapticsEnabled: false}));
    await store.dispatch(refreshSnapshot());

    expect(publishSnapshot).not.toHaveBeenCalled();
  });

  it('merges the changes made during a slow write into one later write', async () => {
    const {store, services} = await startTestApp();
    const writeLock = new Mutex();
    const releaseWrites = await writeLock.acquire();
    const writtenNames: string[] = [];
    services.templateHost.publishSnapshot = async json => {
      await writeLock.waitForUnlock();
      writtenNames.push(JSON.parse(json).userName);
    };

    for (const userName of ['First', 'Second', 'Third']) {
      await store.dispatch(updateSettings({userName}));
    }
    releaseWrites();

    await waitFor(() => expect(writtenNames).toEqual(['First', 'Third']));
  });

  it('retries a failed write at the next refresh', async () => {
    const {store, services} = await startTestApp();
    jest.spyOn(services.templateHost, 'publishSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(store.dispatch(refreshSnapshot())).rejects.toThrow('ENOSPC');

    await store.dispatch(refreshSnapshot());

    expect(services.templateHost.getSnapshot()).toMatchObject({version: 1});
  });
});

describe('Paste-ready result', () => {
  it('is in the snapshot, with a ten-minute expiry, when the offer resolves', async () => {
    const {store, services} = await startTestApp();

    await store.dispatch(offerResultToKeyboard(RESULT));

    expect(services.templateHost.getSnapshot()).toMatchObject({
      pasteReadyResult: {...RESULT, expiresAt: Date.parse('2027-01-11T09:10Z')},
    });
  });

  it('survives a restart before its expiry', async () => {
    const {store, services} = await startTestApp();
    await store.dispatch(offerResultToKeyboard(RESULT));
    services.clock.advanceTime(minutesToMilliseconds(9));

    const restartedApp = await startTestApp(services);
    await restartedApp.store.dispatch(refreshSnapshot());

    expect(services.templateHost.getSnapshot()).toMatchObject({pasteReadyResult: RESULT});
  });

  it('is removed from the snapshot and from storage by a refresh after its expiry', async () => {
    const {store, services} = await startTestApp();
    await store.dispatch(offerResultToKeyboard(RESULT));
    services.clock.advanceTime(minutesToMilliseconds(10));

    await store.dispatch(refreshSnapshot());

    const storedValues = await services.deviceStorage.getMany(
      await services.deviceStorage.getAllKeys(),
    );
    expect(JSON.stringify(storedValues)).not.toContain(RESULT.text);
    expect(services.templateHost.getSnapshot()).toMatchObject({pasteReadyResult: null});
  });
});

import {createTestServices, startTestApp} from '../../../test/renderApp';
import fixture from './fixtures/storage-v1.json';

const RECORDS = {...fixture.storage, ...fixture.deviceStorage};

async function loadFixtureState() {
  const services = createTestServices();
  for (const storageName of ['storage', 'deviceStorage'] as const) {
    for (const [key, record] of Object.entries(fixture[storageName])) {
      await services[storageName].setMany({[key]: JSON.stringify(record)});
    }
  }
  return (await startTestApp(services)).store.getState();
}

describe('storage of format version 1', () => {
  it.each([
    'alarmRules',
    'cachedValues',
    'calendarChoices',
    'entitlement',
    'pairedDesktops',
    'passList',
    'pasteReadyResult',
    'pauses',
    'settings',
    'wake',
  ] as const)('loads %s unchanged', async key => {
    const state = await loadFixtureState();

    expect(state[key]).toEqual(RECORDS[key].data);
  });

  it('loads templates, tombstones and their copies unchanged', async () => {
    const {templates} = await loadFixtureState();

    expect(templates).toEqual({
      records: new Map<string, unknown>([
        ['trip', RECORDS['template/trip'].data],
        ['old', RECORDS['template/old'].data],
      ]),
      deletedTemplates: new Map([['old', RECORDS['deletedTemplate/old'].data]]),
      histories: new Map([['trip', RECORDS['templateHistory/trip'].data]]),
    });
  });

  it('loads the alarm schedule unchanged', async () => {
    const {alarmSchedule, calendar} = await loadFixtureState();

    expect({...alarmSchedule, ...calendar}).toMatchObject(RECORDS.alarmSchedule.data);
  });
});

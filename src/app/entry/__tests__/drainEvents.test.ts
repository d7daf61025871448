import {createTestServices} from '../../../../test/renderApp';
import {drainEvents} from '../drainEvents';

it('acknowledges only events of the requested types', async () => {
  const {nativeEvents} = createTestServices();
  nativeEvents.queueEvent({type: 'alarmStopped', alarmIds: []});
  nativeEvents.queueEvent({type: 'linkOpened', url: 'keychime://alarms'});

  await drainEvents(nativeEvents, ['linkOpened']);

  expect(await nativeEvents.getPendingEvents()).toMatchObject([{type: 'alarmStopped'}]);
});

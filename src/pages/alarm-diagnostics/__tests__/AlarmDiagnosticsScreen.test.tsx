import {act, screen} from '@testing-library/react-native';
import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {pressControl} from '../../../../test/screenActions';
import {renderAlarmApp} from '../../../../test/startAlarmApp';

async function openDiagnostics() {
  await pressControl('Alarm setup');
  await pressControl(/^Check this phone/);
}

it('reports readiness after the only blocked setting is fixed', async () => {
  const {services} = await renderAlarmApp([]);
  services.permissions.setStatus('fullScreenAlarms', 'denied');
  await openDiagnostics();

  await pressControl('Fix Full-screen alarms');

  expect(await screen.findByText('Ready to ring')).toBeOnTheScreen();
});

it('lists an alarm that passed while the phone was off as missed', async () => {
  const {services} = await renderAlarmApp([createMeeting()]);
  await act(() => services.alarmScheduler.powerOffUntil(parseTime('13:55')));

  await openDiagnostics();

  expect(await screen.findByText(/^Missed · /)).toBeOnTheScreen();
});

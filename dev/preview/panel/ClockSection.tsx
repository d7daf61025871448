import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import {useEffect, useState} from 'react';
import {toInstant, toLocalDateTime} from '../../../src/shared/lib';
import type {RegionalSettings} from '../../../src/shared/services';
import {Section, Select, useFakeState, type SectionProps} from './controls';

const STEP_DURATIONS_MS = {
  '+1 min': millisecondsInMinute,
  '+10 min': 10 * millisecondsInMinute,
  '+1 h': millisecondsInHour,
  '+1 day': millisecondsInDay,
};
const ALARM_LEAD_MS = 3 * millisecondsInSecond;

function ClockDisplay({preview}: SectionProps) {
  const {clock, device} = preview.services;
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), millisecondsInSecond / 4);
    return () => clearInterval(timer);
  }, [clock]);
  return <p>{toLocalDateTime(now, device.getRegionalSettings().timeZone).replace('T', ' ')}</p>;
}

export function ClockSection({preview}: SectionProps) {
  const {clock, device, appLifecycle, alarmScheduler} = preview.services;
  const settings = useFakeState(device.regionalSettings);
  const {timeZone} = settings;
  useFakeState(alarmScheduler.plan);
  const [nextRingAt] = alarmScheduler.getRingInstants();

  // On a phone these changes are made in the system settings, from which the user returns.
  function setClock(instant: number) {
    clock.setNow(instant);
    appLifecycle.enterForeground();
  }

  function changeSettings(changes: Partial<RegionalSettings>) {
    device.regionalSettings.setValue({...settings, ...changes});
    appLifecycle.enterForeground();
  }

  function submitClock(form: FormData) {
    const [date = '', time = ''] = String(form.get('dateTime')).split('T');
    setClock(toInstant(date, time, timeZone));
  }

  return (
    <Section title="Clock">
      <ClockDisplay preview={preview} />
      {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => setClock(clock.getNow() + durationMs)}>
          {label}
        </button>
      ))}
      <button
        disabled={!nextRingAt}
        onClick={() => nextRingAt && setClock(nextRingAt - ALARM_LEAD_MS)}>
        Just before the next alarm
      </button>
      <button onClick={() => setClock(Date.now())}>Real time</button>
      <form action={submitClock}>
        <label>
          Date and time
          <input required name="dateTime" type="datetime-local" max="9999-01-01T00:00" />
        </label>
        <button>Set the clock</button>
      </form>
      <Select
        label="Time zone"
        options={[...new Set(['UTC', ...Intl.supportedValuesOf('timeZone'), timeZone])]}
        value={timeZone}
        onChange={value => changeSettings({timeZone: value})}
      />
      <Select
        label="Hour cycle"
        options={[12, 24]}
        value={settings.is24HourClock ? 24 : 12}
        onChange={value => changeSettings({is24HourClock: value === 24})}
      />
    </Section>
  );
}

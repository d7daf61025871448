import {formatCachedValue} from '..';
import {buildBlank} from '../../../../test/templateBuilders';

it.each([
  [{temperatureCelsius: 8.2, weatherCode: 61}, {type: 'weather'}, '8°C and raining'],
  [{temperatureCelsius: -0.3, weatherCode: 0}, {type: 'weather'}, '0°C and clear'],
  [
    {temperatureCelsius: 20, weatherCode: 1234},
    {type: 'weather', temperatureUnit: 'fahrenheit'},
    '68°F',
  ],
  [0.86, {type: 'currency', toCurrency: 'gbp', amount: 20}, '£17.20'],
  [0.0047123, {type: 'currency', toCurrency: 'GBP'}, '£0.0047123'],
])('formats %j for the blank %j as %j', (value, blankFields, expected) => {
  const entry = {key: '', value: JSON.stringify(value), fetchedAt: 0};

  expect(formatCachedValue(entry, buildBlank('key', blankFields), 'en-GB')).toBe(expected);
});

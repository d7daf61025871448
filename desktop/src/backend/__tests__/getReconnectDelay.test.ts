import {getReconnectDelay} from '../getReconnectDelay';

it('doubles the delay with each failure, up to 30 seconds', () => {
  const delays = [0, 1, 2, 6, 5000].map(failureCount => getReconnectDelay(failureCount, 1));

  expect(delays).toEqual([500, 1000, 2000, 30_000, 30_000]);
});

it('halves the delay at the lowest jitter', () => {
  expect(getReconnectDelay(1, 0)).toBe(500);
});

import {randomUUID} from 'node:crypto';
import {runServerCommand} from '../../../test/backend/startServerProcess';
import {createLicenceVerifier} from '../entitlements/licenceKeys';

const LICENCE_SECRET = 'l'.repeat(32);

it('exits with status 1 and names each missing variable', () => {
  expect(runServerCommand([], {})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL: must be set\n  TOKEN_SECRET: must be set'),
  });
});

it('prints a licence key that is valid through --last-day', async () => {
  const {stdout} = runServerCommand(['licence', '--period', 'year', '--last-day', '2099-12-31'], {
    LICENCE_SECRET,
  });

  const licence = await createLicenceVerifier(LICENCE_SECRET).verifyLicence(
    stdout.trim(),
    randomUUID(),
  );

  expect(licence).toEqual({period: 'year', expiresAt: Date.parse('2100-01-01T00:00Z')});
});

it.each([
  ['2020-01-01', 'is in the past'],
  ['01/02/2099', 'YYYY-MM-DD'],
])('prints no licence key for --last-day %s', (lastDay, expectedMessage) => {
  const result = runServerCommand(['licence', '--period', 'year', '--last-day', lastDay], {
    LICENCE_SECRET,
  });

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

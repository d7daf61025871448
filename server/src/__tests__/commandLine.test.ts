import {randomUUID} from 'node:crypto';
import {createTestSchema, DATABASE_PREREQUISITE} from '../../../test/backend/createTestSchema';
import {describeWithPrerequisite} from '../../../test/backend/describeWithPrerequisite';
import {runServerCommand} from '../../../test/backend/startServerProcess';
import {createLicenceVerifier} from '../entitlements/licenceKeys';
import {closeAfterTest} from './setUpBackend';
import {setUpProduction} from './setUpProduction';

const LICENCE_SECRET = 'l'.repeat(32);
const DESKTOP_ID = randomUUID();

function runLicenceCommand(lastDay: string) {
  const options = ['--period', 'year', '--desktop-id', DESKTOP_ID, '--last-day', lastDay];
  return runServerCommand(['licence', ...options], {LICENCE_SECRET});
}

it('exits with status 1 and names each missing variable', () => {
  expect(runServerCommand([], {})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL: must be set\n  TOKEN_SECRET: must be set'),
  });
});

it('prints a licence key that is valid through --last-day', async () => {
  const {stdout} = runLicenceCommand('2099-12-31');

  const licence = await createLicenceVerifier(LICENCE_SECRET).verifyLicence(
    stdout.trim(),
    DESKTOP_ID,
  );

  expect(licence).toEqual({period: 'year', expiresAt: Date.parse('2100-01-01T00:00Z')});
});

it.each([
  ['2020-01-01', 'is in the past'],
  ['01/02/2099', 'YYYY-MM-DD'],
])('prints no licence key for --last-day %s', (lastDay, expectedMessage) => {
  const result = runLicenceCommand(lastDay);

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

it('prints no licence key without --desktop-id', () => {
  const result = runServerCommand(['licence', '--period', 'year'], {LICENCE_SECRET});

  expect(result).toMatchObject({stdout: '', stderr: expect.stringContaining('--desktop-id')});
});

describeWithPrerequisite('a running server', DATABASE_PREREQUISITE, () => {
  it('exits with status 0 on SIGTERM while a desktop is connected', async () => {
    const {databaseUrl} = closeAfterTest(await createTestSchema());
    const {startInstance, connectPair} = setUpProduction(databaseUrl);
    const server = await startInstance();
    await connectPair(server.url);

    expect(await server.close('SIGTERM')).toBe(0);
  });
});

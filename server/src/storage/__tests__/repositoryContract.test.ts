import {createMemoryRepository} from '../../../../test/backend/createMemoryRepository';
import {createTestSchema, DATABASE_PREREQUISITE} from '../../../../test/backend/createTestSchema';
import {describeWithPrerequisite} from '../../../../test/backend/describeWithPrerequisite';
import {trackResources} from '../../../../test/backend/trackResources';
import {connectPostgresRepository} from '../connectPostgresRepository';
import type {Repository, StoredRegistration} from '../Repository';

const closeAfterTest = trackResources();

function createRegistration(fields: Partial<StoredRegistration> = {}): StoredRegistration {
  return {
    address: 'a',
    mode: 'instant',
    apnsDeviceToken: 'aa',
    nextWakeAt: 100,
    expiresAt: 1000,
    ...fields,
  };
}

function defineContractTests(createRepository: () => Promise<Repository>): void {
  let repository: Repository;

  beforeEach(async () => {
    repository = closeAfterTest(await createRepository());
  });

  it('finds a registration until its expiry', async () => {
    await repository.saveRegistration(createRegistration());

    expect(await repository.findRegistration('a', 999)).toEqual({
      mode: 'instant',
      apnsDeviceToken: 'aa',
    });
    expect(await repository.findRegistration('a', 1000)).toBeNull();
  });

  it('replaces the mode, device token and expiry of an existing address', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.saveRegistration(
      createRegistration({mode: 'background', apnsDeviceToken: undefined, expiresAt: 2000}),
    );

    expect(await repository.findRegistration('a', 1500)).toEqual({mode: 'background'});
  });

  it('keeps nextWakeAt when an address registers again', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.saveRegistration(createRegistration({nextWakeAt: 900}));

    expect(await repository.claimDueWakeTargets(100, 200, 10)).toHaveLength(1);
  });

  it('deletes the previous address of a device token', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.saveRegistration(createRegistration({address: 'b'}));

    expect(await repository.findRegistration('a', 0)).toBeNull();
  });

  it('keeps two addresses that have no device token', async () => {
    await repository.saveRegistration(createRegistration({apnsDeviceToken: undefined}));

    await repository.saveRegistration(
      createRegistration({address: 'b', apnsDeviceToken: undefined}),
    );

    expect(await repository.findRegistration('a', 0)).not.toBeNull();
  });

  it('finds no deleted registration', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.deleteRegistration('a');

    expect(await repository.findRegistration('a', 0)).toBeNull();
  });

  it.each([
    ['is not due', {nextWakeAt: 101}],
    ['has expired', {expiresAt: 100}],
    ['has no device token', {apnsDeviceToken: undefined}],
  ])('does not claim a registration that %s', async (_condition, fields) => {
    await repository.saveRegistration(createRegistration(fields));

    expect(await repository.claimDueWakeTargets(100, 200, 10)).toEqual([]);
  });

  it('claims a registration again only at its new nextWakeAt', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.claimDueWakeTargets(100, 200, 10);

    expect(await repository.claimDueWakeTargets(199, 300, 10)).toEqual([]);
    expect(await repository.claimDueWakeTargets(200, 300, 10)).toEqual([
      {address: 'a', apnsDeviceToken: 'aa'},
    ]);
  });

  it('gives concurrent claims disjoint batches of at most limit registrations', async () => {
    for (let index = 0; index < 50; index++) {
      await repository.saveRegistration(
        createRegistration({address: `a${index}`, apnsDeviceToken: `${index}`}),
      );
    }

    const batches = await Promise.all(
      Array.from({length: 8}, () => repository.claimDueWakeTargets(100, 200, 5)),
    );

    expect(batches.flat()).toHaveLength(40);
    expect(new Set(batches.flat().map(target => target.address)).size).toBe(40);
  });

  it('claims a rescheduled registration at its new time', async () => {
    await repository.saveRegistration(createRegistration());

    await repository.rescheduleWakeUp('a', 50);

    expect(await repository.claimDueWakeTargets(50, 200, 10)).toHaveLength(1);
  });

  it.each([1.1568, {temperatureCelsius: -0.5, weatherCode: 3}])(
    'finds the cached value %j until its expiry',
    async value => {
      await repository.saveCachedValue('key', {value, fetchedAt: 10}, 1000);

      expect(await repository.findCachedValue('key', 999)).toEqual({value, fetchedAt: 10});
      expect(await repository.findCachedValue('key', 1000)).toBeNull();
    },
  );

  it('replaces the cached value of an existing key', async () => {
    await repository.saveCachedValue('key', {value: 1, fetchedAt: 10}, 1000);

    await repository.saveCachedValue('key', {value: 2, fetchedAt: 1000}, 2000);

    expect(await repository.findCachedValue('key', 1500)).toEqual({value: 2, fetchedAt: 1000});
  });

  it('deletes only expired records', async () => {
    await repository.saveRegistration(createRegistration());
    await repository.saveCachedValue('expired', {value: 1, fetchedAt: 0}, 1000);
    await repository.saveCachedValue('current', {value: 1, fetchedAt: 0}, 1001);

    await repository.deleteExpiredRecords(1000);

    expect(await repository.findRegistration('a', 0)).toBeNull();
    expect(await repository.findCachedValue('expired', 0)).toBeNull();
    expect(await repository.findCachedValue('current', 0)).not.toBeNull();
  });
}

describe('in-memory repository', () => {
  defineContractTests(async () => createMemoryRepository());
});

describeWithPrerequisite('PostgreSQL repository', DATABASE_PREREQUISITE, () => {
  defineContractTests(async () => {
    const {databaseUrl} = closeAfterTest(await createTestSchema());
    return connectPostgresRepository(databaseUrl, () => {});
  });

  it('applies a migration once when three instances start together', async () => {
    const {databaseUrl, dumpRows} = closeAfterTest(await createTestSchema());
    const connectInstance = () =>
      connectPostgresRepository(databaseUrl, () => {}).then(closeAfterTest);

    await Promise.all([connectInstance(), connectInstance(), connectInstance()]);

    expect((await dumpRows()).match(/create-tables/g)).toHaveLength(1);
  });
});

import fc from 'fast-check';
import {syncLibrary} from '..';
import {createMemoryLibrary, type MemoryLibrary} from '../../../../test/createMemoryLibrary';
import {createTombstone, reviseFavorite, type Template} from '../../template';
import {
  createRecord,
  createTransport,
  editBody,
  listSortedTemplates,
  syncPair,
} from './syncSupport';

const LOST_REPLY = new Error('The reply was lost');

const writeArbitrary = fc.record({
  type: fc.constantFrom('edit', 'delete', 'reorder'),
  device: fc.constantFrom('phoneA', 'phoneB', 'desktop'),
  templateId: fc.constantFrom('a', 'b', 'c'),
  body: fc.string({unit: 'binary', maxLength: 3}),
  favOrder: fc.option(fc.nat(2), {nil: undefined}),
});

const syncArbitrary = fc.record({
  type: fc.constant('sync'),
  device: fc.constantFrom('phoneA', 'phoneB'),
  // A sync of three templates has two replies at most, so a higher index loses none.
  lostReplyIndex: fc.nat(4),
});

// Small offsets produce equal timestamps; large ones reverse the order of edits.
const clockOffsetArbitrary = fc.oneof(fc.nat(3), fc.nat(86_400_000));

const scenarioArbitrary = fc.record({
  operations: fc.array(fc.oneof(writeArbitrary, syncArbitrary), {maxLength: 40, size: 'max'}),
  clockOffsets: fc.record({
    phoneA: clockOffsetArbitrary,
    phoneB: clockOffsetArbitrary,
    desktop: clockOffsetArbitrary,
  }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createRevision(
  stored: Template | undefined,
  {type, templateId, body, favOrder}: ValueOf<typeof writeArbitrary>,
  now: number,
): Template {
  if (!stored) {
    return createRecord(templateId, body, now);
  }
  if (type === 'edit') {
    return editBody(stored, body, now);
  }
  return type === 'delete' ? createTombstone(stored, now) : reviseFavorite(stored, favOrder, now);
}

async function syncWithLostReply(
  phone: MemoryLibrary,
  desktop: MemoryLibrary,
  lostReplyIndex: number,
) {
  let replyIndex = 0;
  await syncLibrary(phone, async params => {
    const result = await createTransport(desktop)(params);
    return replyIndex++ === lostReplyIndex ? Promise.reject(LOST_REPLY) : result;
  }).catch(error => (error === LOST_REPLY ? undefined : Promise.reject(error)));
}

/** Runs the operations, then syncs A, B and A without loss. */
async function runScenario({operations, clockOffsets}: ValueOf<typeof scenarioArbitrary>) {
  const devices = {
    phoneA: createMemoryLibrary(),
    phoneB: createMemoryLibrary(),
    desktop: createMemoryLibrary(),
  };
  const revisions: Template[] = [];
  for (const [index, operation] of operations.entries()) {
    const library = devices[operation.device];
    if (operation.type === 'sync') {
      await syncWithLostReply(library, devices.desktop, operation.lostReplyIndex);
    } else {
      const now = index + clockOffsets[operation.device];
      const revision = createRevision(library.getTemplate(operation.templateId), operation, now);
      library.putTemplate(revision);
      revisions.push(revision);
    }
  }
  for (const phone of [devices.phoneA, devices.phoneB, devices.phoneA]) {
    await syncPair(phone, devices.desktop);
  }
  return {...devices, revisions};
}

it('converges two phones and a desktop under random writes, lost replies and clock skew', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const {phoneA, phoneB, desktop} = await runScenario(scenario);

    expect(listSortedTemplates(phoneA)).toEqual(listSortedTemplates(desktop));
    expect(listSortedTemplates(phoneB)).toEqual(listSortedTemplates(desktop));
  });

  await fc.assert(property, {seed: 20_270_111, numRuns: 300});
});

it('ends with content and favourite state at least as new as every write', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const {desktop, revisions} = await runScenario(scenario);

    for (const {id, updatedAt, favoriteUpdatedAt} of revisions) {
      expect(desktop.getTemplate(id)?.updatedAt).toBeGreaterThanOrEqual(updatedAt);
      expect(desktop.getTemplate(id)?.favoriteUpdatedAt).toBeGreaterThanOrEqual(favoriteUpdatedAt);
    }
  });

  await fc.assert(property, {seed: 20_270_112, numRuns: 100});
});

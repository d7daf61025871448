import {createPassFile, SAMPLE_PASSES} from '../../../../dev/desktop/sample-data/createPassFile';
import {createTestDirectory, trackResource} from '../../__tests__/support/testResources';
import {detectPasses, openPassStore} from '..';

const MAIL_DIRECTORY = '/mail';
const DAY_MS = 24 * 60 * 60 * 1000;
const ADDED_AT = Date.parse('2027-01-11T12:00Z');

function createTicket(serialNumber: string, organizationName = 'Original'): Uint8Array {
  return createPassFile({...SAMPLE_PASSES.eventTicket, serialNumber, organizationName});
}

function setUpStore({isScanned = true, relativePath = 'Inbox'} = {}) {
  const store = trackResource(openPassStore(createTestDirectory()));
  store.replaceMailSources([MAIL_DIRECTORY], ADDED_AT);
  if (isScanned) {
    store.markMailSourceScanned(MAIL_DIRECTORY, ADDED_AT);
  }

  function receiveMail(attachments: Uint8Array[], sentAt = ADDED_AT + 1, storedAt = sentAt) {
    const mail = {sentAt, storedAt, relativePath, attachments};
    return detectPasses(store, mail, MAIL_DIRECTORY, storedAt);
  }

  return {store, receiveMail};
}

it.each([
  [0, 'predates the first scan', false, -1, -1],
  [0, 'predates the first scan and has a future Date', false, 400, -1],
  [1, 'arrives during the first scan', false, 1, 1],
  [1, 'is downloaded three days late', true, -3, 1],
  [0, 'is copied in from an old mailbox', true, -30, 1],
])('lists %i passes for mail that %s', (expectedCount, _, isScanned, sentDay, storedDay) => {
  const {store, receiveMail} = setUpStore({isScanned});

  receiveMail([createTicket('1')], ADDED_AT + sentDay * DAY_MS, ADDED_AT + storedDay * DAY_MS);

  expect(store.listPasses()).toHaveLength(expectedCount);
});

it('does not announce a pass of the first scan when its mail is moved', () => {
  const {store, receiveMail} = setUpStore({isScanned: false});
  receiveMail([createTicket('1')], ADDED_AT - DAY_MS);
  store.markMailSourceScanned(MAIL_DIRECTORY, ADDED_AT);

  expect(receiveMail([createTicket('1')], ADDED_AT - DAY_MS).newPasses).toEqual([]);
});

it('announces a pass of the first scan when a new mail carries it', () => {
  const {receiveMail} = setUpStore({isScanned: false});
  receiveMail([createTicket('1')], ADDED_AT - DAY_MS);

  expect(receiveMail([createTicket('1')], ADDED_AT + DAY_MS).newPasses).toHaveLength(1);
});

it('does not announce mail that arrived while its source was not configured', () => {
  const {store, receiveMail} = setUpStore();
  store.replaceMailSources([], ADDED_AT);
  store.replaceMailSources([MAIL_DIRECTORY], ADDED_AT + 90 * DAY_MS);

  expect(receiveMail([createTicket('1')], ADDED_AT + DAY_MS).newPasses).toEqual([]);
});

it.each([
  [0, 'imap.example.com/[Gmail].sbd/Spam'],
  [0, '.INBOX.Junk/cur/1'],
  [0, 'Account/Deleted Messages.mbox/Data/Messages/1.emlx'],
  [0, 'Drafts'],
  [1, 'Present/cur/1'],
])('announces %i passes for mail in %s', (expectedCount, relativePath) => {
  const {receiveMail} = setUpStore({relativePath});

  expect(receiveMail([createTicket('1')]).newPasses).toHaveLength(expectedCount);
});

it('does not announce the same file twice', () => {
  const {receiveMail} = setUpStore();
  receiveMail([createTicket('1')]);

  expect(receiveMail([createTicket('1')]).newPasses).toEqual([]);
});

it('replaces the entry and lists it first when a pass is updated', () => {
  const {store, receiveMail} = setUpStore();
  const [original, other] = receiveMail([createTicket('1'), createTicket('2')]).newPasses;

  receiveMail([createTicket('1', 'Updated')]);

  expect(store.listPasses()).toMatchObject([
    {id: original?.id, organizationName: 'Updated'},
    {id: other?.id},
  ]);
});

it('keeps the newer version when an older mail is indexed after it', () => {
  const {store, receiveMail} = setUpStore();
  receiveMail([createTicket('1', 'Updated')], ADDED_AT + DAY_MS);

  receiveMail([createTicket('1')]);

  expect(store.listPasses()).toMatchObject([{organizationName: 'Updated'}]);
});

describe('after eleven passes', () => {
  const tickets = Array.from({length: 11}, (_, index) => createTicket(String(index)));

  it('lists only the ten newest passes', () => {
    const {store, receiveMail} = setUpStore();

    const {newPasses} = receiveMail(tickets);

    expect(store.listPasses()).toEqual(newPasses.slice(1).reverse());
  });

  it('does not announce the first pass again when it is reissued', () => {
    const {receiveMail} = setUpStore();
    receiveMail(tickets);

    expect(receiveMail([createTicket('0', 'Reissued')]).newPasses).toEqual([]);
  });
});

it('serves the original bytes of a pass from an offset', () => {
  const {store, receiveMail} = setUpStore();
  const ticket = createTicket('1');
  const [pass] = receiveMail([ticket]).newPasses;

  expect(store.readFileChunk(pass?.fileId ?? '', 10, 20)).toEqual({
    bytes: Buffer.from(ticket.subarray(10, 30)),
    size: ticket.length,
  });
});

it('returns null for an unknown file id', () => {
  expect(setUpStore().store.readFileChunk('unknown', 0, 10)).toBeNull();
});

it('reports an invalid attachment and keeps the valid one of the same mail', () => {
  const {receiveMail} = setUpStore();

  expect(receiveMail([new Uint8Array(40), createTicket('1')])).toMatchObject({
    newPasses: [{title: 'Night at the Opera'}],
    errorMessages: [expect.stringContaining('Invalid pass attachment')],
  });
});

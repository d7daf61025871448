import {appendFileSync, chmodSync, mkdirSync} from 'node:fs';
import path from 'node:path';
import {generateBackendSecret, generateKeyPair, templateSchema} from '@keychime/protocol';
import Database from 'libsql';
import {z} from 'zod';
import {getErrorMessage, UserError} from '../errors';
import {PairingOffers} from './PairingOffers';
import {PhoneRegistry} from './PhoneRegistry';
import {RecordTable} from './RecordTable';
import {RequestLog} from './RequestLog';
import {
  identitySchema,
  pairingOfferSchema,
  phoneSchema,
  requestRecordSchema,
  type Identity,
} from './stateSchemas';
import {TemplateHistory} from './TemplateHistory';
import {TemplateStore} from './TemplateStore';

const STATE_VERSION = 1;
const IDENTITY_ID = 'desktop';

export type DesktopState = {
  /** As it was at start-up. */
  identity: Identity;
  saveLicenceKey(licenceKey: string): void;
  phones: PhoneRegistry;
  pairingOffers: PairingOffers;
  requestLog: RequestLog;
  templates: TemplateStore;
  close(): void;
};

function checkStateVersion(database: Database.Database): void {
  const {user_version: version} = z
    .object({user_version: z.int()})
    .parse(database.prepare('PRAGMA user_version').get());
  if (version > STATE_VERSION) {
    throw new Error(`format version ${version} needs a newer version of Keychime`);
  }
  database.exec(`PRAGMA user_version = ${STATE_VERSION}`);
}

async function loadIdentity(table: RecordTable<Identity>): Promise<Identity> {
  const identity = table.getRecord(IDENTITY_ID) ?? {
    keyPair: await generateKeyPair(),
    desktopSecret: generateBackendSecret(),
    licenceKey: null,
  };
  table.putRecord(IDENTITY_ID, identity);
  return identity;
}

async function loadState(database: Database.Database, getNow: () => number): Promise<DesktopState> {
  checkStateVersion(database);
  const identityTable = new RecordTable(database, 'identity', identitySchema);
  const identity = await loadIdentity(identityTable);
  const phones = new PhoneRegistry(new RecordTable(database, 'phones', phoneSchema), getNow);
  const offerTable = new RecordTable(database, 'pairing_offers', pairingOfferSchema);
  const templateTable = new RecordTable(database, 'templates', templateSchema);
  const versionTable = new RecordTable(database, 'template_versions', z.array(templateSchema));
  return {
    identity,
    saveLicenceKey: licenceKey => identityTable.putRecord(IDENTITY_ID, {...identity, licenceKey}),
    phones,
    pairingOffers: new PairingOffers(offerTable, phones, getNow),
    requestLog: new RequestLog(new RecordTable(database, 'requests', requestRecordSchema), getNow),
    templates: new TemplateStore(templateTable, new TemplateHistory(versionTable), getNow),
    close: () => database.close(),
  };
}

/** Opens `state.db`, which holds everything that cannot be rebuilt from the sources. */
export async function openState(
  dataDirectory: string,
  getNow: () => number,
): Promise<DesktopState> {
  const filePath = path.join(dataDirectory, 'state.db');
  mkdirSync(dataDirectory, {recursive: true, mode: 0o700});
  // Both a file that SQLite creates and one restored from a backup can be world-readable.
  appendFileSync(filePath, '', {mode: 0o600});
  chmodSync(filePath, 0o600);
  const database = new Database(filePath);
  try {
    return await loadState(database, getNow);
  } catch (error) {
    database.close();
    throw new UserError(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  }
}

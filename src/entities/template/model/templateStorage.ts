import type {TemplateChange, TemplateLookup} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import {millisecondsInDay} from 'date-fns/constants';
import type {AppThunk} from '../../../shared/lib';
import {deletedCollection, historyCollection, templateCollection} from './templateRecords';
import {
  selectRecentlyDeleted,
  selectReplacedVersions,
  selectTemplate,
  selectTemplateRecords,
} from './templateSelectors';
import {deletedTemplatesErased, recordsStored, type StoredRecords} from './templateSlice';

export const DELETED_RETENTION_MS = 30 * millisecondsInDay;
const MAX_VERSION_COUNT = 5;

const writeMutex = new Mutex();

export const loadTemplates =
  (): AppThunk =>
  async (dispatch, _getState, {storage}) => {
    const [templates, deletedTemplates, histories] = await Promise.all([
      templateCollection.readRecords(storage),
      deletedCollection.readRecords(storage),
      historyCollection.readRecords(storage),
    ]);
    dispatch(recordsStored({templates, deletedTemplates, histories}));
  };

/** Returns the changed templates together with a copy of all content that they delete or replace. */
function collectRecords(changes: TemplateChange[], state: RootState, now: number): StoredRecords {
  const records: StoredRecords = {templates: [], deletedTemplates: [], histories: []};
  for (const {template, replacedTemplate} of changes) {
    const liveTemplate = selectTemplate(state, template.id);
    records.templates.push(template);
    if (liveTemplate && template.deleted) {
      records.deletedTemplates.push({template: liveTemplate, deletedAt: now});
    } else if (liveTemplate && replacedTemplate) {
      const versions = [replacedTemplate, ...selectReplacedVersions(state, template.id)];
      records.histories.push({
        templateId: template.id,
        versions: versions.slice(0, MAX_VERSION_COUNT),
      });
    }
  }
  return records;
}

/**
 * Stores the result of `computeChanges` in one atomic write. Updates run one at a time, so the state
 * that `computeChanges` reads is the state that it replaces. `getRecord` also returns tombstones.
 */
export const updateTemplates =
  (computeChanges: (getRecord: TemplateLookup) => TemplateChange[]): AppThunk =>
  (dispatch, getState, {storage, clock}) =>
    writeMutex.runExclusive(async () => {
      const changes = computeChanges(id => selectTemplateRecords(getState()).get(id));
      if (changes.length === 0) {
        return;
      }
      const records = collectRecords(changes, getState(), clock.getNow());
      await storage.setMany({
        ...templateCollection.encodeRecords(records.templates),
        ...deletedCollection.encodeRecords(records.deletedTemplates),
        ...historyCollection.encodeRecords(records.histories),
      });
      dispatch(recordsStored(records));
    });

/** Removes the content of deleted templates permanently. Their tombstones remain. */
export const eraseDeletedTemplates =
  (templateIds: string[]): AppThunk =>
  (dispatch, _getState, {storage}) =>
    writeMutex.runExclusive(async () => {
      await historyCollection.removeRecords(storage, templateIds);
      await deletedCollection.removeRecords(storage, templateIds);
      dispatch(deletedTemplatesErased(templateIds));
    });

export const eraseExpiredTemplates =
  (): AppThunk =>
  async (dispatch, getState, {clock}) => {
    const expiredIds = selectRecentlyDeleted(getState())
      .filter(({deletedAt}) => deletedAt + DELETED_RETENTION_MS <= clock.getNow())
      .map(({template}) => template.id);
    if (expiredIds.length > 0) {
      await dispatch(eraseDeletedTemplates(expiredIds));
    }
  };

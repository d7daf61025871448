import {assertTemplateFileSize} from '@keychime/protocol';
import {selectTemplateRecords, updateTemplates} from '../../../entities/template';
import {createId, type AppThunk} from '../../../shared/lib';
import type {IncomingFile} from '../../../shared/services';
import type {ParsedTemplateFile} from '../lib/importResult';
import {parseTemplateFile} from '../lib/parseTemplateFile';
import {createImportChanges} from './createImportChanges';
import {planImport, type ConflictPolicy} from './planImport';

export const readTemplateFile =
  ({fileName, byteCount, fileUri}: IncomingFile): AppThunk<Promise<ParsedTemplateFile>> =>
  async (_dispatch, _getState, {files}) => {
    assertTemplateFileSize(byteCount);
    if (!fileUri) {
      throw new Error(`The system provided no readable copy of "${fileName}".`);
    }
    return parseTemplateFile({fileName, bytes: await files.readFile(fileUri)});
  };

/** Stores all new templates of `file` or none. It plans again, because a sync can have intervened. */
export const importTemplates =
  (file: ParsedTemplateFile, conflictPolicy: ConflictPolicy): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      updateTemplates(() => {
        const records = selectTemplateRecords(getState());
        const {items} = planImport(file, records, conflictPolicy);
        return createImportChanges(items, records, {now: clock.getNow(), createId});
      }),
    );

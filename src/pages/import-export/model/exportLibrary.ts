import {
  encodeTemplateFile,
  MAX_TEMPLATE_FILE_BYTES,
  TEMPLATE_FILE_EXTENSION,
  TEMPLATE_FILE_MIME_TYPE,
  type Template,
} from '@keychime/protocol';
import {selectTemplates} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {toLocalDate, type AppThunk} from '../../../shared/lib';

/** Returns one file, or several if the import would refuse one of that size. */
function encodeLibrary(templates: Template[]): Uint8Array[] {
  const bytes = encodeTemplateFile(templates);
  if (bytes.length <= MAX_TEMPLATE_FILE_BYTES || templates.length === 1) {
    return [bytes];
  }
  const middleIndex = Math.ceil(templates.length / 2);
  return [templates.slice(0, middleIndex), templates.slice(middleIndex)].flatMap(encodeLibrary);
}

/** Saves every live template. Resolves to false if the user cancels. */
export const exportLibrary =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, {files, clock, device}) => {
    const date = toLocalDate(clock.getNow(), device.getRegionalSettings().timeZone);
    const parts = encodeLibrary(selectTemplates(getState()));
    for (const [index, bytes] of parts.entries()) {
      const name =
        parts.length === 1
          ? t('transfer.files.exportName', {date})
          : t('transfer.files.exportPartName', {date, part: index + 1, total: parts.length});
      const file = {
        fileName: name + TEMPLATE_FILE_EXTENSION,
        mimeType: TEMPLATE_FILE_MIME_TYPE,
        bytes,
      };
      if (!(await files.exportFile(file))) {
        return false;
      }
    }
    return true;
  };

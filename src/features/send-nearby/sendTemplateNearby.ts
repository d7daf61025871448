import {
  encodeTemplateFile,
  TEMPLATE_FILE_EXTENSION,
  TEMPLATE_FILE_MIME_TYPE,
  toTemplateDraft,
  type Template,
} from '@keychime/protocol';
import type {AppThunk} from '../../shared/lib';

/** Sends the content of `template` without its ids, timestamps and favourite state. */
export const sendTemplateNearby =
  (template: Template): AppThunk =>
  (_dispatch, _getState, {nearby}) =>
    nearby.sendFile({
      fileName: template.title + TEMPLATE_FILE_EXTENSION,
      mimeType: TEMPLATE_FILE_MIME_TYPE,
      bytes: encodeTemplateFile([toTemplateDraft(template)]),
    });

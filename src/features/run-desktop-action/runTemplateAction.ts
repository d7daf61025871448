import type {Blank} from '@keychime/protocol';
import {fetchValue, formatCachedValue, getValueQuery} from '../../entities/cached-value';
import {selectSettings} from '../../entities/settings';
import {
  findValueIssue,
  getSourceValue,
  renderTemplate,
  selectTemplate,
  type BlankValues,
} from '../../entities/template';
import {t} from '../../shared/i18n';
import type {AppThunk} from '../../shared/lib';
import type {SharedContent} from '../../shared/services';
import {ActionError} from './ActionError';
import {runDesktopAction} from './runDesktopAction';

/** Gives each blank its look-up, or else its source, or else its default. */
const resolveBlankValues =
  (blanks: Blank[], content?: SharedContent): AppThunk<Promise<BlankValues>> =>
  async (dispatch, getState, {clipboard, clock, device}) => {
    const regionalSettings = device.getRegionalSettings();
    const needsClipboard = blanks.some(({source}) => source === 'clipboard');
    const context = {
      now: clock.getNow(),
      regionalSettings,
      userName: selectSettings(getState()).userName,
      clipboardText: needsClipboard ? await clipboard.getText() : '',
      content,
    };

    async function resolveValue(blank: Blank): Promise<[string, string]> {
      const query = getValueQuery(blank);
      const entry = query && (await dispatch(fetchValue(query))).entry;
      const lookupValue = entry && formatCachedValue(entry, blank, regionalSettings.locale);
      return [blank.key, lookupValue || getSourceValue(blank, context) || blank.defaultValue || ''];
    }
    return new Map(await Promise.all(blanks.map(resolveValue)));
  };

/**
 * Runs an acting template without any prompt. Resolves to a confirmation for the user. Rejects
 * with an `ActionError`, whose recovery is `fill` if a required blank cannot fill itself.
 */
export const runTemplateAction =
  ({
    templateId,
    content,
  }: {
    templateId: string;
    content?: SharedContent;
  }): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const template = selectTemplate(getState(), templateId);
    if (!template?.isAction || !template.desktopAction) {
      throw new ActionError(t('desktop.action.failures.notAction'));
    }
    const values = await dispatch(resolveBlankValues(template.blanks, content));
    const text = renderTemplate(template, values);
    if (
      !text.trim() ||
      template.blanks.some(blank => findValueIssue(blank, values.get(blank.key)))
    ) {
      throw new ActionError(t('desktop.action.failures.incomplete'), {type: 'fill'});
    }
    return dispatch(runDesktopAction(template.desktopAction, text));
  };

import type {Template} from '@keychime/protocol';
import {useHaptics} from '../../../entities/settings';
import {getBlankLabel, renderTemplate} from '../../../entities/template';
import {offerResultToKeyboard} from '../../../features/publish-snapshot';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {useErrorReporting, useSnackbar} from '../../../shared/ui';
import type {FillForm} from './useFillForm';

/** Returns the ways in which a filled template leaves the sheet. Each reports its own result. */
export function useFillOutput(template: Template, form: FillForm) {
  const dispatch = useAppDispatch();
  const {clipboard, shareSheet} = useServices();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const playHapticEffect = useHaptics();
  const text = renderTemplate(template, form.values);
  const imageUris = template.blanks
    .filter(blank => blank.type === 'photo')
    .map(form.getValue)
    .filter(Boolean);

  /** Returns whether every blank is valid, and otherwise names the first one that is not. */
  function validateForm(): boolean {
    const invalidBlank = form.validateValues();
    if (invalidBlank) {
      showMessage({
        text: t('fill.incomplete', {label: getBlankLabel(invalidBlank)}),
        isError: true,
      });
    }
    return !invalidBlank;
  }

  /** Runs `output` if every blank is valid. Resolves to whether it ran and succeeded. */
  async function runOutput(output: () => Promise<void>, failureText: string): Promise<boolean> {
    if (!validateForm()) {
      return false;
    }
    return runOperation(async () => {
      await output();
      form.markInputUsed();
    }, failureText);
  }

  const copyMessage = () =>
    runOutput(async () => {
      await clipboard.setText(text);
      playHapticEffect('success');
      showMessage({text: t('fill.copied')});
    }, t('fill.copyFailed'));

  async function offerToKeyboard() {
    await dispatch(offerResultToKeyboard({templateId: template.id, text}));
    showMessage({text: t('fill.pasteReadyDone')});
  }

  return {
    text,
    validateForm,
    hasPhoto: imageUris.length > 0,
    copyMessage,
    shareMessage: () =>
      runOutput(() => shareSheet.shareMessage({text, imageUris}), t('fill.shareFailed')),
    /** Resolves to whether the message was copied. */
    async makePasteReady(): Promise<boolean> {
      const isCopied = await copyMessage();
      if (isCopied) {
        await runOperation(offerToKeyboard, t('fill.pasteReadyFailed'));
      }
      return isCopied;
    },
  };
}

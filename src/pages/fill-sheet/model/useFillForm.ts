import type {Blank, Template} from '@keychime/protocol';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {selectSettings} from '../../../entities/settings';
import {findValueIssue, getSourceValue, type BlankValues} from '../../../entities/template';
import {logError, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {useServices, type SharedContent} from '../../../shared/services';

/** Reads the clipboard only if `isNeeded`, because both platforms tell the user about each read. */
function useClipboardText(isNeeded: boolean): string {
  const {clipboard} = useServices();
  const [clipboardText, setClipboardText] = useState('');
  useEffect(() => {
    if (isNeeded) {
      clipboard.getText().then(setClipboardText, logError);
    }
  }, [clipboard, isNeeded]);
  return clipboardText;
}

function useSourceValues(blanks: Blank[], content?: SharedContent): BlankValues {
  const {clock} = useServices();
  const regionalSettings = useRegionalSettings();
  const userName = useAppSelector(state => selectSettings(state).userName);
  const clipboardText = useClipboardText(blanks.some(blank => blank.source === 'clipboard'));
  return useMemo(() => {
    const context = {now: clock.getNow(), regionalSettings, userName, clipboardText, content};
    return new Map(blanks.map(blank => [blank.key, getSourceValue(blank, context)]));
  }, [blanks, clipboardText, clock, content, regionalSettings, userName]);
}

/** Returns a map of blank values and its setter. An undefined value removes the key. */
function useValueMap(initialValues: Record<string, string> = {}) {
  const [values, setValues] = useState<BlankValues>(() => new Map(Object.entries(initialValues)));
  const setValue = useCallback((key: string, value: string | undefined) => {
    setValues(current => {
      const updated = new Map(current);
      if (value === undefined) {
        updated.delete(key);
      } else {
        updated.set(key, value);
      }
      return updated;
    });
  }, []);
  return [values, setValue] as const;
}

/** The value of a blank is its entered text, or else its look-up, its source or its default. */
export function useFillForm(
  {blanks}: Template,
  content?: SharedContent,
  initialValues?: Record<string, string>,
) {
  const sourceValues = useSourceValues(blanks, content);
  const [enteredValues, setEnteredValue] = useValueMap(initialValues);
  const [lookupValues, setLookupValue] = useValueMap();
  const [outputValues, setOutputValues] = useState<BlankValues>();
  const [activeKey, setActiveKey] = useState<string>();
  const [showsErrors, setShowsErrors] = useState(false);

  const getValue = ({key, defaultValue = ''}: Blank) =>
    enteredValues.get(key) ?? (lookupValues.get(key) || sourceValues.get(key) || defaultValue);

  return {
    values: new Map(blanks.map(blank => [blank.key, getValue(blank)])),
    activeKey,
    setActiveKey,
    setEnteredValue,
    setLookupValue,
    getValue,
    isFromSource: ({key}: Blank) => !enteredValues.has(key) && Boolean(sourceValues.get(key)),
    getVisibleIssue: (blank: Blank) =>
      showsErrors ? findValueIssue(blank, getValue(blank)) : undefined,
    /** Shows all errors and returns the first blank that has one. */
    validateValues(): Blank | undefined {
      setShowsErrors(true);
      return blanks.find(blank => findValueIssue(blank, getValue(blank)));
    },
    /** True if the user entered text that has not been copied, shared or sent since. */
    hasUnusedInput: enteredValues !== outputValues && [...enteredValues.values()].some(Boolean),
    markInputUsed: () => setOutputValues(enteredValues),
  };
}

export type FillForm = ReturnType<typeof useFillForm>;

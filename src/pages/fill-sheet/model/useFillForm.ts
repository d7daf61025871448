import type {Blank, Template} from '@keychime/protocol';
import {useCallback, useMemo, useState} from 'react';
import {findValueIssue, type BlankValues} from '../../../entities/template';
import type {SharedContent} from '../../../shared/services';
import {useSourceValues} from './useSourceValues';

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

/** A received template must not name a file or URL for the sheet to load and share as a photo. */
function getDefaultValue({type, defaultValue = ''}: Blank): string {
  return type === 'photo' ? '' : defaultValue;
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
  const [usedValues, setUsedValues] = useState<BlankValues>();
  const [activeKey, setActiveKey] = useState<string>();
  const [showsErrors, setShowsErrors] = useState(false);

  const actions = useMemo(
    () => ({setActiveKey, setEnteredValue, setLookupValue}),
    [setEnteredValue, setLookupValue],
  );

  const getPrefilledValue = (blank: Blank) =>
    lookupValues.get(blank.key) || sourceValues.get(blank.key) || getDefaultValue(blank);
  const getValue = (blank: Blank) => enteredValues.get(blank.key) ?? getPrefilledValue(blank);

  function getOutputValue(blank: Blank): string {
    // Phone keyboards append a space to a suggested word.
    const isTyped = blank.type !== 'choice' && enteredValues.has(blank.key);
    return isTyped ? getValue(blank).trimEnd() : getValue(blank);
  }

  return {
    values: new Map(blanks.map(blank => [blank.key, getOutputValue(blank)])),
    activeKey,
    actions,
    getValue,
    /** The result has only primitive values, so a memoized field can compare them as props. */
    getFieldState: (blank: Blank) => ({
      value: getValue(blank),
      prefilledValue: getPrefilledValue(blank),
      isFromSource: !enteredValues.has(blank.key) && Boolean(sourceValues.get(blank.key)),
      issue: showsErrors ? findValueIssue(blank, getValue(blank)) : undefined,
    }),
    /** Shows all errors and returns the first blank that has one. */
    validateValues(): Blank | undefined {
      setShowsErrors(true);
      return blanks.find(blank => findValueIssue(blank, getValue(blank)));
    },
    /** True if the user entered text that has not been copied, shared or sent since. */
    hasUnusedInput: enteredValues !== usedValues && [...enteredValues.values()].some(Boolean),
    markInputUsed: () => setUsedValues(enteredValues),
  };
}

export type FillForm = ReturnType<typeof useFillForm>;
export type FillActions = FillForm['actions'];
export type FieldState = ReturnType<FillForm['getFieldState']>;

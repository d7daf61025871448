import type {Blank} from '@keychime/protocol';
import {useEffect, useMemo, useState} from 'react';
import {selectSettings} from '../../../entities/settings';
import {getSourceValue, type BlankValues} from '../../../entities/template';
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

export function useSourceValues(blanks: Blank[], content?: SharedContent): BlankValues {
  const {clock} = useServices();
  const regionalSettings = useRegionalSettings();
  const userName = useAppSelector(state => selectSettings(state).userName);
  const clipboardText = useClipboardText(blanks.some(blank => blank.source === 'clipboard'));
  return useMemo(() => {
    const context = {now: clock.getNow(), regionalSettings, userName, clipboardText, content};
    return new Map(blanks.map(blank => [blank.key, getSourceValue(blank, context)]));
  }, [blanks, clipboardText, clock, content, regionalSettings, userName]);
}

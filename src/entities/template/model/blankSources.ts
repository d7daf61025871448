import type {BlankDraft, BlankSource, BlankType} from '@keychime/protocol';
import {addDaysToDate, toLocalDateTime} from '../../../shared/lib';
import type {RegionalSettings, SharedContent} from '../../../shared/services';
import {formatBlankDate} from './formatBlankDate';

export const SOURCES_BY_TYPE: Record<BlankType, BlankSource[]> = {
  text: ['none', 'shared', 'clipboard', 'userName', 'today'],
  multiline: ['none', 'shared', 'clipboard'],
  number: ['none', 'shared', 'clipboard'],
  date: ['none', 'today'],
  photo: ['none', 'shared'],
  choice: ['none'],
  weather: ['none'],
  currency: ['none'],
};

export type SourceContext = {
  now: number;
  regionalSettings: RegionalSettings;
  userName: string;
  clipboardText: string;
  content?: SharedContent;
};

/** Accepts digits with any decimal or grouping separator, because the text is inserted as typed. */
export function isNumberText(text: string): boolean {
  return /^[+-]?[.,]?\p{Nd}+([\s.,'’٫٬]\p{Nd}+)*$/u.test(text.trim());
}

function readSource(
  blank: BlankDraft,
  {now, regionalSettings, userName, clipboardText, content}: SourceContext,
): string {
  switch (blank.source) {
    case 'none':
      return '';
    case 'shared':
      return content?.text ?? '';
    case 'clipboard':
      return clipboardText;
    case 'userName':
      return userName;
    case 'today': {
      const dateTime = toLocalDateTime(now, regionalSettings.timeZone);
      const date = addDaysToDate(dateTime.slice(0, 10), blank.dayOffset ?? 0);
      return formatBlankDate(date + dateTime.slice(10), blank.dateFormat, regionalSettings.locale);
    }
  }
}

/** Returns the value from the source of `blank`, or an empty string if it has none that fits. */
export function getSourceValue(blank: BlankDraft, context: SourceContext): string {
  if (blank.type === 'photo') {
    return (blank.source === 'shared' && context.content?.imageUri) || '';
  }
  const value = readSource(blank, context);
  if (blank.type === 'number') {
    return isNumberText(value) ? value.trim() : '';
  }
  return value;
}

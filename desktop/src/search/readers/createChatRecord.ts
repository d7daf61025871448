import {computeHash} from '../../lib/computeHash';
import type {IndexItem, SourceRecord} from './types';

/** `date` is in epoch milliseconds. */
type ChatMessage = {chatName: string; sender: string; date: number; text: string};

export function createChatRecord({chatName, sender, date, text}: ChatMessage): SourceRecord {
  const item: IndexItem = {
    resultId: computeHash(['message', chatName, sender, date, text].join('\n')),
    properties: {kind: 'message', title: chatName, sender, date},
    text,
    metadata: [sender],
  };
  return {fingerprint: item.resultId, parse: () => ({item})};
}

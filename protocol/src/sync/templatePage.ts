import {utf8ToBytes} from '@noble/hashes/utils.js';
import type {Template} from '../template';
import {MAX_SYNC_PAGE_BYTES} from './syncSchema';

type TemplatePage = {
  templates: Template[];
  remainingTemplates: Template[];
  /** Records that were dropped because no page can hold them. */
  oversizedIds: string[];
};

export function getTemplateByteLength(template: Template): number {
  return utf8ToBytes(JSON.stringify(template)).length;
}

/** Splits off the longest prefix of `candidates` that fits in one message. */
export function takeTemplatePage(candidates: Template[]): TemplatePage {
  const templates: Template[] = [];
  const oversizedIds: string[] = [];
  let pageByteLength = 0;
  for (const template of candidates) {
    const byteLength = getTemplateByteLength(template);
    if (byteLength > MAX_SYNC_PAGE_BYTES) {
      oversizedIds.push(template.id);
    } else if (pageByteLength + byteLength <= MAX_SYNC_PAGE_BYTES) {
      templates.push(template);
      pageByteLength += byteLength;
    } else {
      break;
    }
  }
  const remainingTemplates = candidates.slice(templates.length + oversizedIds.length);
  return {templates, remainingTemplates, oversizedIds};
}

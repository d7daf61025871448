import {isTemplateRecord, normalizeKeyword} from '@keychime/protocol';
import {createKeywordAllocator} from './createKeywordAllocator';
import type {ImportedTemplate, ParsedTemplateFile} from './importResult';

function renameRepeatedKeywords(templates: ImportedTemplate[]): ImportedTemplate[] {
  const allocateKeyword = createKeywordAllocator(templates);
  const seenKeywords = new Set<string>();

  return templates.map(template => {
    const {keyword = '', importNotes = []} = template;
    const normalizedKeyword = normalizeKeyword(keyword);
    if (!keyword || !seenKeywords.has(normalizedKeyword)) {
      seenKeywords.add(normalizedKeyword);
      return template;
    }
    return {
      ...template,
      keyword: allocateKeyword(keyword),
      importNotes: [...importNotes, {code: 'keywordRepeated', detail: keyword}],
    };
  });
}

/** Skips entries that repeat an earlier one, and makes the keywords of the rest unique. */
export function resolveDuplicates(file: ParsedTemplateFile): ParsedTemplateFile {
  const templatesByIdentity = new Map<string, ImportedTemplate>();
  const skippedEntries = [...file.skippedEntries];
  for (const template of file.templates) {
    const identity = isTemplateRecord(template) ? template.id : JSON.stringify(template);
    if (templatesByIdentity.has(identity)) {
      skippedEntries.push({name: template.title, reason: 'duplicateEntry'});
    } else {
      templatesByIdentity.set(identity, template);
    }
  }
  return {templates: renameRepeatedKeywords([...templatesByIdentity.values()]), skippedEntries};
}

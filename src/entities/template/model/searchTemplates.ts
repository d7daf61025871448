import type {Template} from '@keychime/protocol';
import {foldText} from '../../../shared/lib';

type SearchEntry = {template: Template; heading: string; fullText: string};

const entriesByTemplate = new WeakMap<Template, SearchEntry>();

function getSearchEntry(template: Template): SearchEntry {
  let entry = entriesByTemplate.get(template);
  if (!entry) {
    const heading = foldText(`${template.title} ${template.keyword ?? ''}`);
    entry = {template, heading, fullText: foldText(`${heading} ${template.body}`)};
    entriesByTemplate.set(template, entry);
  }
  return entry;
}

/**
 * Indexes `templates` and returns a search function. A template matches if it contains every word of
 * the query, ignoring case and accents. Matches in the title or keyword come first.
 */
export function createTemplateSearch(templates: readonly Template[]) {
  const entries = templates.map(getSearchEntry);

  return function searchTemplates(query: string): Template[] {
    let matches = entries;
    let headingMatches = entries;
    for (const word of foldText(query).trim().split(/\s+/)) {
      matches = matches.filter(entry => entry.fullText.includes(word));
      headingMatches = headingMatches.filter(entry => entry.heading.includes(word));
    }
    return Array.from(new Set(headingMatches.concat(matches)), entry => entry.template);
  };
}

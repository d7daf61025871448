import {normalizeKeyword, truncateText, type Template} from '@keychime/protocol';
import {t} from '../../shared/i18n';
import {foldText} from '../../shared/lib';
import type {TemplateReference} from './parseAppLink';

const MAX_QUOTED_NAME_LENGTH = 60;

type LookupResult =
  {template: Template; failureText?: undefined} | {template?: undefined; failureText: string};

/** Returns the matches of the first rule that has any. A spoken name has no `;`, case or accents. */
function findByName(templates: Template[], name: string): Template[] {
  const keyword = normalizeKeyword(name);
  const foldedName = foldText(name);
  const rules: ((template: Template) => boolean)[] = [
    template => normalizeKeyword(template.keyword ?? '') === keyword,
    template => template.title === name,
    template => foldText(template.title) === foldedName,
    template => normalizeKeyword(template.keyword ?? '') === `;${keyword}`,
  ];
  const matchingRule = rules.find(rule => templates.some(rule));
  return matchingRule ? templates.filter(matchingRule) : [];
}

/** Resolves no ambiguous reference, because the template can run a desktop action. */
export function findLinkedTemplate(
  templates: Template[],
  reference: TemplateReference,
): LookupResult {
  if ('id' in reference) {
    const template = templates.find(({id}) => id === reference.id);
    return template ? {template} : {failureText: t('transfer.links.templateDeleted')};
  }
  const [template, otherTemplate] = findByName(templates, reference.name);
  const name = truncateText(reference.name, MAX_QUOTED_NAME_LENGTH);
  if (otherTemplate) {
    return {failureText: t('transfer.links.templateAmbiguous', {name})};
  }
  return template ? {template} : {failureText: t('transfer.links.templateNotFound', {name})};
}

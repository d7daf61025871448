import {computeHash} from '../../lib/computeHash';
import {parseVCard, type CardField} from './parseVCard';
import type {IndexItem} from './types';

function joinValues(values: (string | undefined)[], separator: string): string {
  return values.filter(Boolean).join(separator);
}

/** Puts each field on one line, with commas between its components. */
function formatFields(fields: CardField[]) {
  return fields
    .map(({label, components}) => {
      const lines = components.flatMap(component => component.split('\n'));
      const parts = lines.map(line => line.trim().replace(/,$/, ''));
      return {label, value: joinValues(parts, ', ').replace(/^(tel|mailto):/i, '')};
    })
    .filter(({value}) => value);
}

function listValues(fields: {value: string}[]): string[] {
  return fields.map(({value}) => value);
}

export function createContactItem(cardText: string): IndexItem {
  const getFields = parseVCard(cardText);
  const getValues = (propertyName: string) => listValues(formatFields(getFields(propertyName)));

  const [organization = '', ...otherOrganizations] = getValues('org');
  const [jobTitle = '', ...otherJobTitles] = getValues('title');
  const addresses = formatFields(getFields('adr'));
  const emails = formatFields(getFields('email'));
  const phones = formatFields(getFields('tel')).map(({label, value}) => ({
    label,
    value: value.replace(/;ext=/i, ' ext. '),
  }));
  const notes = getFields('note').flatMap(field => field.components);
  const note = joinValues(notes, '\n\n');

  const [familyName, givenName, middleName] = getFields('n')[0]?.components ?? [];
  const structuredName = joinValues([givenName, middleName, familyName], ' ');
  const names = [...getValues('fn'), structuredName, ...getValues('nickname')];
  const title =
    [...names, organization, emails[0]?.value, phones[0]?.value].find(Boolean) ?? '(No name)';

  const details = {title, organization, jobTitle, phones, emails, addresses, note};
  const paragraphs = [
    joinValues([jobTitle, organization, ...listValues(addresses)], ' · '),
    joinValues(listValues([...phones, ...emails]), ' · '),
    note,
  ];
  const phoneDigits = listValues(phones).map(number => number.replace(/\D/g, ''));
  return {
    resultId: computeHash(JSON.stringify(details)),
    properties: {kind: 'contact', ...details},
    text: joinValues(paragraphs, '\n\n'),
    metadata: [...names, ...otherOrganizations, ...otherJobTitles, ...phoneDigits],
  };
}

import {decode as decodeQuotedPrintable} from 'libqp';
import VCard from 'vcf';
import {computeHash} from '../../lib/computeHash';
import {decodeText} from '../../lib/decodeText';
import {readFileBytes} from './readFileBytes';
import type {IndexItem, SourceFile, SourceRecord} from './types';

const CARD_START_PATTERN = /^(?=BEGIN:VCARD)/im;
/** A vCard 2.1 quoted-printable value continues on the next line after a trailing `=`. */
const WRAPPED_VALUE_PATTERN = /^[^:\r\n]*QUOTED-PRINTABLE(?:.*= *\r\n(?!END:VCARD))+/gim;
const FIELD_LABELS = ['fax', 'cell', 'home', 'work', 'main', 'pager'];

type CardField = {label: string; components: string[]};

/** The vcf package requires CRLF line ends and does not join quoted-printable lines. */
function normalizeLines(cardText: string): string {
  return cardText
    .replace(/\r*\n|\r/g, '\r\n')
    .replace(WRAPPED_VALUE_PATTERN, lines => lines.replace(/= *\r\n/g, ''));
}

function unescapeComponent(component: string): string {
  return component
    .replace(/\\(.)/g, (_, character: string) => character.replace(/n/i, '\n'))
    .trim();
}

function decodeProperty(property: VCard.Property): CardField {
  const [, {type = [], encoding, charset}] = property.toJSON();
  const parameters = [type, encoding].join().toLowerCase();
  const value = parameters.includes('quoted-printable')
    ? decodeText(decodeQuotedPrintable(property.valueOf()), charset?.toString())
    : property.valueOf();
  return {
    label: FIELD_LABELS.find(label => parameters.includes(label)) ?? '',
    components: value.split(/(?<!\\);/).map(unescapeComponent),
  };
}

function getFields(card: VCard, propertyName: string): CardField[] {
  return [card.data[propertyName] ?? []]
    .flat()
    .filter(property => property.valueOf())
    .map(decodeProperty);
}

function getLabelledValues(card: VCard, propertyName: string) {
  return getFields(card, propertyName)
    .map(({label, components}) => ({
      label,
      value: components
        .filter(Boolean)
        .join(', ')
        .replace(/^(tel|mailto):/i, ''),
    }))
    .filter(({value}) => value);
}

function getFirstValue(card: VCard, propertyName: string): string {
  return getLabelledValues(card, propertyName)[0]?.value ?? '';
}

function getStructuredName(card: VCard): string {
  const [familyName, givenName, middleName] = getFields(card, 'n')[0]?.components ?? [];
  return [givenName, middleName, familyName].filter(Boolean).join(' ');
}

function parseCard(cardText: string): IndexItem {
  const card = new VCard().parse(normalizeLines(cardText));
  const organization = getFirstValue(card, 'org');
  const jobTitle = getFirstValue(card, 'title');
  const note = getFirstValue(card, 'note');
  const phones = getLabelledValues(card, 'tel');
  const emails = getLabelledValues(card, 'email');
  const addresses = getLabelledValues(card, 'adr');
  const names = [
    getFirstValue(card, 'fn'),
    getStructuredName(card),
    getFirstValue(card, 'nickname'),
  ];
  const title =
    [...names, organization, emails[0]?.value, phones[0]?.value].find(Boolean) ?? '(No name)';
  const details = {title, organization, jobTitle, phones, emails, addresses, note};
  const values = [...addresses, ...phones, ...emails].map(({value}) => value);
  return {
    resultId: computeHash(JSON.stringify(details)),
    properties: {kind: 'contact', ...details},
    text: [jobTitle, organization, ...values, note].filter(Boolean).join(' · '),
    metadata: [...names, ...phones.map(({value}) => value.replace(/\D/g, ''))],
  };
}

export function readContactFile(file: SourceFile): SourceRecord[] {
  const cardTexts = decodeText(readFileBytes(file))
    .split(CARD_START_PATTERN)
    .filter(text => CARD_START_PATTERN.test(text));
  if (cardTexts.length === 0) {
    throw new Error('Not a vCard file: no line starts with BEGIN:VCARD.');
  }
  return cardTexts.map(text => ({
    fingerprint: computeHash(text),
    parse: () => ({item: parseCard(text)}),
  }));
}

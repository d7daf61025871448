import {decode as decodeQuotedPrintable} from 'libqp';
import VCard from 'vcf';
import {decodeText} from '../../lib/decodeText';

/** A vCard 2.1 quoted-printable value continues on the next line after a trailing `=`. */
const WRAPPED_VALUE_PATTERN = /^(?=[^:\n]*QUOTED-PRINTABLE)(?:.*= *\n(?!END:VCARD))+/gim;
/** A property's name and parameters: everything up to the first colon outside quotes. */
const PROPERTY_HEAD_PATTERN = /^[^":\n]*(?:"[^"\n]*"[^":\n]*){1,20}:/gm;
/** The vcf package takes quadratic time to trim a run of white space. */
const LONG_WHITE_SPACE_PATTERN = /[^\S\n]{80,}/g;
const STRUCTURED_PROPERTY_NAMES = ['n', 'adr', 'org'];
const FIELD_LABELS = ['fax', 'cell', 'home', 'work', 'main', 'pager'];

/** An unstructured value, such as a note, has one component. */
export type CardField = {label: string; components: string[]};

/**
 * The vcf package requires CRLF line ends, does not join quoted-printable lines, and splits a
 * quoted parameter, such as vCard 4.0's `GEO="geo:…"`, at its colons and semicolons.
 */
function normalizeCard(cardText: string): string {
  return cardText
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(/^(END:VCARD)[^]*/im, '$1')
    .replace(WRAPPED_VALUE_PATTERN, lines => lines.replace(/= *\n/g, ''))
    .replace(/\n[ \t]/g, '')
    .replace(LONG_WHITE_SPACE_PATTERN, ' ')
    .replace(PROPERTY_HEAD_PATTERN, head =>
      head.replace(/"[^"]*"/g, value => value.replace(/[:;]/g, ',')),
    )
    .replace(/\n+/g, '\r\n');
}

function unescapeComponent(component: string): string {
  return component
    .replace(/\\([\\,;:"n])/gi, (_, character: string) => character.replace(/n/i, '\n'))
    .replaceAll('\r\n', '\n')
    .trim();
}

function decodeProperty(property: VCard.Property): CardField {
  const [name, {type = [], encoding, charset}] = property.toJSON();
  const parameters = [type, encoding].join().toLowerCase();
  const value = parameters.includes('quoted-printable')
    ? decodeText(decodeQuotedPrintable(property.valueOf()), charset?.toString())
    : property.valueOf();
  const components = STRUCTURED_PROPERTY_NAMES.includes(name) ? value.split(/(?<!\\);/) : [value];
  return {
    label: FIELD_LABELS.find(label => parameters.includes(label)) ?? '',
    components: components.map(unescapeComponent),
  };
}

/** Parses one card. The returned function lists the fields with a lower-case property name. */
export function parseVCard(cardText: string): (propertyName: string) => CardField[] {
  const card = new VCard().parse(normalizeCard(cardText));
  return propertyName =>
    [card.data[propertyName] ?? []]
      .flat()
      .filter(property => property.valueOf())
      .map(decodeProperty);
}

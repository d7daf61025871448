import {passSummarySchema, type PassSummary} from '@keychime/protocol';
import type {PassField, PassJson} from './passJsonSchema';

type PassDescription = Omit<PassSummary, 'id' | 'contentHash' | 'receivedAt' | 'fileId' | 'size'>;

const MAX_TEXT_LENGTH = 120;
const MAX_FIELD_COUNT = 3;
const PREFERRED_FIELD_PATTERNS = [
  /\b(gate|platform)\b/i,
  /\b(section|coach)\b/i,
  /\brow\b/i,
  /\bseat/i,
];
/** An unassigned gate or seat is printed as dots or dashes. */
const ASSIGNED_VALUE_PATTERN = /[\p{L}\p{N}]/u;
const STATION_CODE_PATTERN = /^[A-Z]{3,4}$/;
const DIRECTION_LABEL_PATTERN = /^(|from|origin|d[eé]part\w*|von|ab|de|desde|da|van)[:.]?$/i;
const TRANSIT_TYPES = new Map<string, PassSummary['transitType']>([
  ['PKTransitTypeAir', 'air'],
  ['PKTransitTypeTrain', 'train'],
  ['PKTransitTypeBus', 'bus'],
  ['PKTransitTypeBoat', 'boat'],
]);

function formatText(text: string): string {
  return text.replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH);
}

/** Converts an upper-case label such as `SAN FRANCISCO` to title case. */
function formatLabel(label: string): string {
  const text = formatText(label);
  return text === text.toUpperCase()
    ? text.replace(/(?<=\p{L})\p{L}+/gu, letters => letters.toLowerCase())
    : text;
}

/** A boarding pass shows its route in two primary fields, often a code labelled with its city. */
function describeRoute(origin: PassField, destination: PassField) {
  const hasCityLabels =
    STATION_CODE_PATTERN.test(origin.value) &&
    !DIRECTION_LABEL_PATTERN.test(origin.label) &&
    destination.label !== '';
  const route = {origin: formatText(origin.value), destination: formatText(destination.value)};
  const title = hasCityLabels
    ? `${formatLabel(origin.label)} to ${formatLabel(destination.label)}`
    : `${route.origin} to ${route.destination}`;
  return {route, title};
}

function isDateField(field: PassField): boolean {
  return field.dateStyle !== '' || field.timeStyle !== '';
}

/** Only the instant is kept: issuers often state it with their own UTC offset, not the venue's. */
function getRelevantAt(pass: PassJson, fields: PassField[]): number | null {
  const {semantics, relevantDate, relevantDates} = pass;
  const isoDate = [
    semantics.currentDepartureDate,
    semantics.originalDepartureDate,
    semantics.eventStartDate,
    semantics.eventStartDateInfo.date,
    relevantDate,
    ...relevantDates.map(({date, startDate}) => date || startDate),
    ...fields.filter(isDateField).map(field => field.value),
  ].find(text => /^\d{4}-\d\d-\d\d[T ]/.test(text) && !Number.isNaN(Date.parse(text)));
  return isoDate === undefined ? null : Date.parse(isoDate);
}

function selectFields({semantics}: PassJson, fields: PassField[]): PassSummary['fields'] {
  const seatFields = semantics.seats.slice(0, 1).flatMap(seat => [
    {key: 'section', label: 'Section', value: seat.seatSection},
    {key: 'row', label: 'Row', value: seat.seatRow},
    {key: 'seat', label: 'Seat', value: seat.seatNumber},
  ]);
  const candidates = [...fields.filter(field => !isDateField(field)), ...seatFields].filter(
    ({label, value}) => label && ASSIGNED_VALUE_PATTERN.test(value),
  );
  const preferredFields = PREFERRED_FIELD_PATTERNS.flatMap(
    pattern =>
      candidates.find(({key}) => pattern.test(key)) ??
      candidates.find(({label}) => pattern.test(label)) ??
      [],
  );
  return (preferredFields.length > 0 ? [...new Set(preferredFields)] : candidates)
    .slice(0, MAX_FIELD_COUNT)
    .map(({label, value}) => ({label: formatLabel(label), value: formatText(value)}));
}

/** Returns what the phone displays of `pass`. */
export function describePass(pass: PassJson): PassDescription {
  const kinds = passSummarySchema.shape.kind.options;
  const kind = kinds.find(candidate => pass[candidate]);
  const style = kind && pass[kind];
  if (!kind || !style) {
    throw new Error(`pass.json has none of the keys ${kinds.join(', ')}.`);
  }
  const fields = [...style.headerFields, ...style.secondaryFields, ...style.auxiliaryFields];
  const [firstField, secondField] = style.primaryFields.filter(
    field => field.value && !isDateField(field),
  );
  const eventName = kind === 'eventTicket' && (pass.semantics.eventName || firstField?.value);
  const isBoardingPass = kind === 'boardingPass';
  return {
    kind,
    transitType: isBoardingPass ? (TRANSIT_TYPES.get(style.transitType) ?? 'generic') : null,
    title: formatText(eventName || pass.description || pass.organizationName || 'Pass'),
    organizationName: formatText(pass.organizationName),
    route: null,
    fields: selectFields(pass, fields),
    relevantAt: getRelevantAt(pass, [...style.primaryFields, ...fields]),
    ...(isBoardingPass && firstField && secondField && describeRoute(firstField, secondField)),
  };
}

import {strToU8, zipSync} from 'fflate';

export const SAMPLE_PASSES = {
  boardingPass: {
    organizationName: 'Severn Air',
    description: 'Boarding pass for flight 1339',
    boardingPass: {
      transitType: 'PKTransitTypeAir',
      headerFields: [{key: 'gate', label: 'GATE', value: '12'}],
      primaryFields: [
        {key: 'origin', label: 'BRISTOL', value: 'BRS'},
        {key: 'destination', label: 'LISBON', value: 'LIS'},
      ],
      auxiliaryFields: [{key: 'seat', label: 'SEAT', value: '14A'}],
    },
  },
  eventTicket: {
    organizationName: 'Harbourside Theatre',
    description: 'Theatre ticket',
    eventTicket: {
      primaryFields: [{key: 'event', label: 'EVENT', value: 'Night at the Opera'}],
      secondaryFields: [
        {key: 'row', label: 'ROW', value: 'F'},
        {key: 'seat', label: 'SEAT', value: 21},
      ],
    },
  },
};

/** Returns an unsigned `.pkpass` file, which a real wallet refuses. */
export function createPassFile(passProperties: object): Uint8Array {
  const pass = {formatVersion: 1, passTypeIdentifier: 'pass.example.sample', ...passProperties};
  return zipSync({'pass.json': strToU8(JSON.stringify(pass))}, {mtime: '2024-01-01T12:00'});
}

import cases from '../../../../test/cases/share-types.json';
import {getShareTypes} from '../model/getShareTypes';

// The Swift tests of the share extension read the same cases.
it.each(cases)(
  'returns the expected share types for the case: $name',
  ({content, expectedTypes}) => {
    expect(getShareTypes(content)).toEqual(expectedTypes);
  },
);

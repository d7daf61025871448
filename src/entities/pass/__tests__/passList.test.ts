import type {PassSummary} from '@keychime/protocol';
import {createPassSummaries, createPassSummary} from '../../../../test/passes/createPassSummary';
import {addPassToList, isMissingFromList, type PassList} from '../model/passList';

function createList(summaries: PassSummary[]): PassList {
  return summaries
    .map(summary => ({...summary, desktopId: 'desktop', fileRef: summary.fileId}))
    .reduce<PassList>(addPassToList, {passes: [], removedIds: []});
}

const getIds = ({passes}: PassList) => passes.map(({id}) => id);

describe('addPassToList', () => {
  it('orders passes by receivedAt when they are added out of order', () => {
    const list = createList([2, 3, 1].map(index => createPassSummary(index)));

    expect(getIds(list)).toEqual(['pass-3', 'pass-2', 'pass-1']);
  });

  it('puts the later addition first when receivedAt is equal', () => {
    const list = createList([1, 2].map(index => createPassSummary(index, {receivedAt: 0})));

    expect(getIds(list)).toEqual(['pass-2', 'pass-1']);
  });

  it('removes the oldest pass when an eleventh is added', () => {
    const list = createList(createPassSummaries(11));

    expect(list.passes).toHaveLength(10);
    expect(list.removedIds).toEqual(['pass-1']);
  });

  it('removes no other pass when an update arrives in a full list', () => {
    const list = createList([...createPassSummaries(10), createPassSummary(11, {id: 'pass-5'})]);

    expect(list.passes[0]).toMatchObject({id: 'pass-5', title: 'Ticket 11'});
    expect(list.removedIds).toEqual([]);
  });
});

describe('isMissingFromList', () => {
  const list = createList([...createPassSummaries(11), createPassSummary(12, {id: 'pass-5'})]);

  it.each([
    ['a new pass', true, createPassSummary(20)],
    ['a newer version of a listed pass', true, createPassSummary(20, {id: 'pass-5'})],
    [
      'a listed pass that another desktop found later',
      false,
      createPassSummary(20, {id: 'pass-6', contentHash: 'hash-6'}),
    ],
    [
      'a replaced version that another desktop found later',
      false,
      createPassSummary(20, {id: 'pass-5', contentHash: 'hash-5'}),
    ],
    ['an unknown older version of a listed pass', false, createPassSummary(7, {id: 'pass-5'})],
    ['a pass that has left the list', false, createPassSummary(20, {id: 'pass-1'})],
    ['a pass older than all ten listed passes', false, createPassSummary(0)],
  ])('for %s returns %s', (_description, expectedResult, summary) => {
    expect(isMissingFromList(list, summary)).toBe(expectedResult);
  });
});

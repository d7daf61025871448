import {buildBlank} from '../../../../test/templateBuilders';
import {describeSource} from '../ui/blankPresentation';

it.each([
  [0, 'today'],
  [-1, 'yesterday'],
  [7, 'in 7 days'],
])('describes the today source with dayOffset %i as "%s"', (dayOffset, expectedText) => {
  expect(describeSource(buildBlank('day', {source: 'today', dayOffset}))).toBe(expectedText);
});

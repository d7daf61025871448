import {buildDraft} from '../../../../test/templateBuilders';
import {getRunnableAction} from '../model/getRunnableAction';

it.each([
  [true, 'otherApp', 'Print'],
  [true, 'event', undefined],
  [false, 'otherApp', undefined],
] as const)('for isAction %s and origin %s returns %s', (isAction, origin, expectedAction) => {
  expect(getRunnableAction(buildDraft({isAction, desktopAction: 'Print'}), origin)).toBe(
    expectedAction,
  );
});

import {selectSettings, updateSettings, type Settings} from '../../../entities/settings';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {useErrorReporting} from '../../../shared/ui';

export type PassMode = Settings['syncMode'];

export function usePassMode() {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const hasBackend = useServices().http.backendUrl !== null;
  const mode = useAppSelector(state =>
    hasBackend ? selectSettings(state).syncMode : 'background',
  );
  const setMode = (syncMode: PassMode) => runOperation(() => dispatch(updateSettings({syncMode})));
  return {mode, setMode, hasBackend};
}

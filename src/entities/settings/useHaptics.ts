import {useCallback} from 'react';
import {useAppSelector} from '../../shared/lib';
import {useServices, type HapticEffect} from '../../shared/services';
import {selectSettings} from './settingsSlice';

/** Returns a function that plays an effect unless the user turned haptics off. */
export function useHaptics() {
  const {haptics} = useServices();
  const isEnabled = useAppSelector(state => selectSettings(state).isHapticsEnabled);
  return useCallback(
    (effect: HapticEffect) => {
      if (isEnabled) {
        haptics.playEffect(effect);
      }
    },
    [haptics, isEnabled],
  );
}

import {selectCalendarStatus, selectHasEnabledCalendar} from '../../entities/calendar';
import {selectUnrevokedDesktops} from '../../entities/desktop';
import {selectSettings} from '../../entities/settings';
import {selectWakeState} from './wakeSlice';

export const selectPairedDesktopIds = (state: RootState) =>
  selectUnrevokedDesktops(state).map(({id}) => id);

export function selectIsWakeAddressNeeded(state: RootState): boolean {
  // The calendar list is empty until it has been read, which must not remove an address.
  const isCalendarUnknown = ['loading', 'failed'].includes(selectCalendarStatus(state));
  return (
    selectHasEnabledCalendar(state) ||
    selectPairedDesktopIds(state).length > 0 ||
    (isCalendarUnknown && selectWakeState(state).address !== null)
  );
}

/** Without a desktop no pass can arrive, so Android need not hold a connection. */
export const selectWakeMode = (state: RootState) =>
  selectPairedDesktopIds(state).length > 0 ? selectSettings(state).syncMode : 'background';

/** Returns the values whose change requires `updateWakeRegistration`. */
export const selectWakeInputs = (state: RootState) => [
  selectIsWakeAddressNeeded(state),
  selectWakeMode(state),
  ...selectPairedDesktopIds(state),
];

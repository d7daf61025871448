export {sendWakeAddress} from './sendWakeAddress';
export {updateWakeRegistration} from './updateWakeRegistration';
export {selectWakeInputs} from './wakeSelectors';
export {loadWakeState, selectHasRegistrationFailed, wakeReducer} from './wakeSlice';

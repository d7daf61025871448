export {checkPasses, checkReconnectedDesktop} from './checkPasses';
export {passChecksReducer, selectIsCheckingPasses, selectPassCheck} from './passChecksSlice';

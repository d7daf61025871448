export {entitlementReducer, loadEntitlement, selectEntitlement} from './entitlementSlice';
export {useTierStatus} from './useTierStatus';
export {receiptVerificationReducer, selectVerificationFailure} from './verificationSlice';
export {
  checkEntitlement,
  refreshEntitlement,
  retryDeferredVerification,
  verifyReceipt,
} from './verifyEntitlement';

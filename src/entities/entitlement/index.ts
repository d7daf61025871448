export {entitlementReducer, loadEntitlement, selectEntitlement} from './entitlementSlice';
export {useTierStatus} from './useTierStatus';
export {receiptVerificationReducer, selectVerificationFailure} from './verificationSlice';
export {
  refreshEntitlement,
  refreshEntitlementIfDue,
  retryDeferredVerification,
  verifyReceipt,
} from './verifyEntitlement';

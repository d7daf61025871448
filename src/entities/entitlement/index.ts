export {
  entitlementReducer,
  loadEntitlement,
  selectEntitlement,
  selectHasPaidTier,
} from './entitlementSlice';
export {refreshEntitlement, refreshEntitlementIfDue, verifyReceipt} from './verifyEntitlement';

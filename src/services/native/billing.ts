import type { Billing } from '../account';

/** The production `Billing` until a store is wired in. See docs/billing.md. */
export const unavailableBilling: Billing = {
  getProduct: async () => null,
  purchase: () => Promise.reject(new Error('purchase() requires a product from getProduct()')),
  restore: async () => null,
  getEntitlement: async () => null,
};

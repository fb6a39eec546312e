import type { CoverageSource } from '../plan';

export const REFILL_INTERVALS = ['30', '60', '90', 'once'] as const;
export type RefillInterval = (typeof REFILL_INTERVALS)[number];

export const PAYMENT_METHODS = ['insurance', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type Prescription = {
  pricePaidCents: number;
  refillInterval: RefillInterval;
  paymentMethod: PaymentMethod;
};

export type DrugCoverage = {
  coverageSource: CoverageSource;
  deductibleRemainingCents: number;
  oopMaxCents: number;
};

export type AmountRange = { lowCents: number; highCents: number };

export type AlternativeKind = 'same_drug' | 'different_drug' | 'copay_card' | 'assistance_program';

/** The range is the estimated price of one fill that lasts as long as the user's. */
export type Alternative = AmountRange & {
  kind: AlternativeKind;
  name: string;
  description: string;
  isCashPrice: boolean;
};

export type PharmacyKind =
  'chain' | 'supermarket' | 'warehouse_club' | 'independent' | 'mail_order' | 'discount_card';

/** The range is the estimated cash price of one fill of the user's own prescription. */
export type PharmacyPrice = AmountRange & { kind: PharmacyKind };

export type Savings = {
  perFill: AmountRange;
  /** Null for a one-time prescription. */
  recurring: { monthly: AmountRange; yearly: AmountRange } | null;
};

export type CurrentCost = {
  perFillCents: number;
  /** Null for a one-time prescription. */
  recurring: { monthlyCents: number; yearlyCents: number; isCappedByMaximum: boolean } | null;
};

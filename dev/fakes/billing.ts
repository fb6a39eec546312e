import type { Billing, Product, Purchase, PurchaseResult } from '@/services/account';

const SUBSCRIPTION_MS = 30 * 24 * 60 * 60 * 1000;

export const BILLING_OUTCOMES = [
  'purchased',
  'cancelled',
  'refused',
  'deferred',
  'failed',
] as const;

/** A receipt that the server's development settings accept. */
export function createFakePurchase(expiresAt = new Date(Date.now() + SUBSCRIPTION_MS)): Purchase {
  return { store: 'apple', receipt: `fake-receipt:${expiresAt.toISOString()}` };
}

/** A store that grants, refuses or fails on command, and charges nothing. */
export class FakeBilling implements Billing {
  /** Null makes the store unavailable. */
  product: Product | null = { price: '$6.99', period: 'month' };
  /** How the next purchase ends. */
  outcome: (typeof BILLING_OUTCOMES)[number] = 'purchased';
  /** Makes every call fail. */
  isDown = false;
  delayMs = 0;
  /** The subscription that the store already knows on this phone. */
  devicePurchase: Purchase | null = null;
  /** The subscription of the store account, which `restore` brings to this phone. */
  accountPurchase: Purchase | null = null;
  chargeCount = 0;

  async getProduct(): Promise<Product | null> {
    await this.contactStore();
    return this.product;
  }

  async purchase(): Promise<PurchaseResult> {
    await this.contactStore();
    if (this.outcome === 'failed') throw new Error('FakeBilling outcome is "failed"');
    if (this.outcome !== 'purchased') return { status: this.outcome };
    const purchase = createFakePurchase();
    this.chargeCount += 1;
    this.accountPurchase = purchase;
    this.devicePurchase = purchase;
    return { status: 'purchased', purchase };
  }

  async restore(): Promise<Purchase | null> {
    await this.contactStore();
    this.devicePurchase = this.accountPurchase;
    return this.devicePurchase;
  }

  async getEntitlement(): Promise<Purchase | null> {
    await this.contactStore();
    return this.devicePurchase;
  }

  private async contactStore(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isDown) throw new Error('FakeBilling isDown is set');
  }
}

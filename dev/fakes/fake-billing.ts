import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Entitlement,
  type Plan,
  type PlanOffer,
  type PurchaseResult,
} from '@/services/billing/billing-service';
import { addMonths } from 'date-fns/addMonths';

const OFFERS: PlanOffer[] = [
  { plan: 'monthly', displayPrice: '$4.99', price: 4.99 },
  { plan: 'yearly', displayPrice: '$39.99', price: 39.99 },
];

export class FakeBilling implements BillingService {
  nextPurchaseResult: PurchaseResult = 'success';
  isReachable = true;
  /** Delays the offers, a purchase and a restore. */
  latencyMs = 0;
  /** The store account's state. Assigning it emits no change event; `setPremium` does. */
  entitlement = FREE_ENTITLEMENT;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  setPremium(isPremium: boolean, expiresAt = addMonths(new Date(), 1)): void {
    this.entitlement = isPremium ? { isPremium, expiresAt } : FREE_ENTITLEMENT;
    this.listeners.forEach((listener) => listener(this.entitlement));
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    return this.entitlement;
  }

  async getOffers(): Promise<PlanOffer[]> {
    await this.simulateLatency();
    this.assertReachable();
    return OFFERS;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    await this.simulateLatency();
    const result = this.isReachable ? this.nextPurchaseResult : 'error';
    if (result === 'success') {
      this.setPremium(true, addMonths(new Date(), plan === 'yearly' ? 12 : 1));
    }
    return result;
  }

  async restore(): Promise<Entitlement> {
    await this.simulateLatency();
    return this.getEntitlement();
  }

  /** Simulates a parent who cancels in the store's settings. */
  async openSubscriptionSettings(): Promise<void> {
    this.setPremium(false);
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('FakeBilling.isReachable is false');
    }
  }

  private async simulateLatency(): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    }
  }
}

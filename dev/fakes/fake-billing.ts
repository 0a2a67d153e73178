import type {
  BillingService,
  Entitlement,
  Plan,
  PlanOffer,
  PurchaseResult,
} from '@/services/billing/billing-service';
import { addMonths } from 'date-fns/addMonths';

const FREE_ENTITLEMENT: Entitlement = { isPremium: false, expiresAt: null };

export class FakeBilling implements BillingService {
  nextPurchaseResult: PurchaseResult = 'success';
  private entitlement = FREE_ENTITLEMENT;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  setPremium(isPremium: boolean, expiresAt = addMonths(new Date(), 1)): void {
    this.entitlement = isPremium ? { isPremium, expiresAt } : FREE_ENTITLEMENT;
    this.listeners.forEach((listener) => listener(this.entitlement));
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.entitlement;
  }

  async getOffers(): Promise<PlanOffer[]> {
    return [
      { plan: 'monthly', displayPrice: '$4.99' },
      { plan: 'yearly', displayPrice: '$39.99' },
    ];
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    if (this.nextPurchaseResult === 'success') {
      this.setPremium(true, addMonths(new Date(), plan === 'yearly' ? 12 : 1));
    }
    return this.nextPurchaseResult;
  }

  async restore(): Promise<Entitlement> {
    return this.entitlement;
  }

  /** Stands for the parent cancelling in the store's settings. */
  async openSubscriptionSettings(): Promise<void> {
    this.setPremium(false);
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export const PLANS = ['monthly', 'yearly'] as const;

export type Plan = (typeof PLANS)[number];

export interface Entitlement {
  isPremium: boolean;
  /** Null when the store gives no expiry. */
  expiresAt: Date | null;
}

export const FREE_ENTITLEMENT: Entitlement = { isPremium: false, expiresAt: null };

export interface PlanOffer {
  plan: Plan;
  /** The store's localised price. */
  displayPrice: string;
  /** The same price as a number, or null when the store gives none. */
  price: number | null;
}

/** `pending` means that the purchase awaits approval (Ask to Buy) or payment. */
export type PurchaseResult = 'success' | 'cancelled' | 'pending' | 'error';

export interface BillingService {
  /** Rejects when the store cannot be reached. */
  getEntitlement(): Promise<Entitlement>;
  /** Rejects when the store cannot be reached or sells no plan. */
  getOffers(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  openSubscriptionSettings(): Promise<void>;
  /** Returns a function that unsubscribes `listener`. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

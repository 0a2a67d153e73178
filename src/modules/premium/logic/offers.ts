import type { Plan, PlanOffer } from '@/services/billing/billing-service';

/** Returns the yearly plan's saving over 12 monthly payments, rounded down, or null without one. */
export function getYearlySavingPercent(offers: PlanOffer[]): number | null {
  const getPrice = (plan: Plan) => offers.find((offer) => offer.plan === plan)?.price;
  const monthlyPrice = getPrice('monthly');
  const yearlyPrice = getPrice('yearly');
  if (!monthlyPrice || !yearlyPrice) {
    return null;
  }
  const percent = Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice));
  return percent > 0 ? percent : null;
}

import type {PlanId} from './plans';

export interface Plan {
  id: PlanId;
  /** The billed price as the store words it, in the buyer's currency. */
  displayPrice: string;
  /** The same price as a number, to compare plans. */
  price: number;
  trialDays: number | null;
}

/** A store's proof of purchase. It grants nothing until the server's own check accepts it. */
export interface Entitlement {
  planId: PlanId;
  receipt: string;
}

export type PurchaseResult =
  {status: 'purchased'; entitlement: Entitlement} | {status: 'cancelled'};

/** The app stores' billing, as the phone sees it. A call that fails rejects. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Asks the store for past purchases, which may prompt for the store account. */
  restore(): Promise<Entitlement | null>;
  /** What the store account holds now, without a prompt. */
  getEntitlement(): Promise<Entitlement | null>;
}

export interface PassOffer {
  /** The yearly price as the store formats it, such as "$19.99". */
  price: string;
}

export interface PassStatus {
  active: boolean;
  expiresAt: string | null;
  /** The store's proof of purchase. The server grants the pass only after it verifies this. */
  receipt: string | null;
}

/** The store that sells the Party Pass. */
export interface Billing {
  /** Resolves with null if this build has no store. */
  getOffer(): Promise<PassOffer | null>;
  /** Rejects with a `PurchaseCancelledError` if the user cancels, and otherwise on failure. */
  buy(): Promise<PassStatus>;
  restore(): Promise<PassStatus>;
  status(): Promise<PassStatus>;
}

export class PurchaseCancelledError extends Error {
  constructor() {
    super("buy pass: cancelled by the user");
    this.name = "PurchaseCancelledError";
  }
}

export const inactivePass: PassStatus = { active: false, expiresAt: null, receipt: null };

/** The `Billing` of a build with no store, where an operator grants passes on the server. */
export const storelessBilling: Billing = {
  getOffer: () => Promise.resolve(null),
  buy: () => Promise.reject(new Error("buy pass: this build has no store")),
  restore: () => Promise.resolve(inactivePass),
  status: () => Promise.resolve(inactivePass),
};

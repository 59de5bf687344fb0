import { addYears } from "date-fns";

import {
  inactivePass,
  PurchaseCancelledError,
  type Billing,
  type PassOffer,
  type PassStatus,
} from "~/services/Billing";

/** `pending` never settles, like a store sheet that stays open. */
type Outcome = "success" | "failure" | "pending";

function createPass(expiresAt: string): PassStatus {
  // The dev server's receipt verifier accepts this format.
  return { active: new Date(expiresAt) > new Date(), expiresAt, receipt: `dev-pass:${expiresAt}` };
}

async function simulateOutcome(outcome: Outcome, operation: string): Promise<void> {
  if (outcome === "failure") throw new Error(`${operation}: simulated store failure`);
  if (outcome === "pending") await new Promise(() => undefined);
}

/** An in-memory store. The `set` methods control its next responses. */
export class FakeBilling implements Billing {
  private offerOutcome: Outcome | "noStore" = "success";
  private purchaseOutcome: Outcome | "cancelled" = "success";
  private currentPass = inactivePass;
  private restorablePass = inactivePass;

  async getOffer(): Promise<PassOffer | null> {
    if (this.offerOutcome === "noStore") return null;
    await simulateOutcome(this.offerOutcome, "get offer");
    return { price: "$19.99" };
  }

  async buy(): Promise<PassStatus> {
    if (this.purchaseOutcome === "cancelled") throw new PurchaseCancelledError();
    await simulateOutcome(this.purchaseOutcome, "buy pass");
    this.setCurrentPass(addYears(new Date(), 1).toISOString());
    return this.currentPass;
  }

  restore(): Promise<PassStatus> {
    this.currentPass = this.restorablePass;
    return this.status();
  }

  status(): Promise<PassStatus> {
    return Promise.resolve(this.currentPass);
  }

  setOfferOutcome(outcome: Outcome | "noStore"): void {
    this.offerOutcome = outcome;
  }

  setPurchaseOutcome(outcome: Outcome | "cancelled"): void {
    this.purchaseOutcome = outcome;
  }

  /** Simulates a purchase or a renewal that this device knows of. */
  setCurrentPass(expiresAt: string): void {
    this.setRestorablePass(expiresAt);
    this.currentPass = this.restorablePass;
  }

  /** Simulates a purchase on another device, which only `restore` finds. */
  setRestorablePass(expiresAt: string): void {
    this.restorablePass = createPass(expiresAt);
  }
}

import type { Locator } from "@playwright/test";

import type { OpenParty } from "../Party";

/** Called in each state, with an element that is visible once the page has reached it. */
export type VisitState = (stateName: string, readyElement: Locator) => Promise<void>;

/** Leads a page through a series of states, for the screenshots and the accessibility checks. */
export type Walkthrough = (openParty: OpenParty, visitState: VisitState) => Promise<void>;

export const longRoomName = "Annabelle & Maximilian's Wedding Weekend";
export const longGuestName = "Wilhelmina Wolfsberg";

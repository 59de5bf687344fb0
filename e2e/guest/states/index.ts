import { visitEndStates, visitJoinStates } from "./joinStates";
import {
  visitBattleStates,
  visitConnectionStates,
  visitEmptyStates,
  visitLongTextStates,
  visitVotingStates,
} from "./roomStates";
import { visitSearchStates } from "./searchStates";
import { visitDisplayStates, visitPosterStates } from "./sharedScreenStates";
import type { Walkthrough } from "./walkthrough";

export const walkthroughs: Record<string, Walkthrough> = {
  join: visitJoinStates,
  voting: visitVotingStates,
  battle: visitBattleStates,
  search: visitSearchStates,
  empty: visitEmptyStates,
  connection: visitConnectionStates,
  end: visitEndStates,
  "long text": visitLongTextStates,
  display: visitDisplayStates,
  poster: visitPosterStates,
};

import { getPlayedTracks } from "@aux-populi/room-client";
import { expect, it } from "vitest";

import { LiveParty } from "./LiveParty";
import { PartySimulation } from "./PartySimulation";
import { SeededRandom } from "./SeededRandom";

const partyDurationMs = 12 * 3_600_000;
const seeds = (process.env.PARTY_SEEDS ?? "20270111").split(",").map(Number);

it.each(seeds)(
  "plays a 12-hour party with no track lost or repeated and no silence, with seed %i",
  { timeout: 600_000 },
  async (seed) => {
    const party = await LiveParty.start();
    const simulation = new PartySimulation(party, new SeededRandom(seed));

    await simulation.runParty(partyDurationMs);
    await simulation.drainQueue();

    const { heardTrackIds, skippedTrackIds, acceptedTracks, actions, counts } = simulation;
    const state = party.getServerState();
    const repeatedIds = heardTrackIds.filter((id, index) => heardTrackIds.indexOf(id) !== index);
    expect(repeatedIds, "tracks heard twice").toEqual([]);

    const expectedOrder = getPlayedTracks(state)
      .map((track) => track.id)
      .filter((id) => heardTrackIds.includes(id) || !skippedTrackIds.has(id));
    expect(heardTrackIds, "the server's history").toEqual(expectedOrder);

    const lostTracks = [...acceptedTracks.values()].filter(({ id, isFallback }) => {
      const status = state.tracks[id]?.status;
      if (status) return status !== "played" && status !== "retired";
      return !isFallback && !actions.removedTrackIds.has(id);
    });
    expect(lostTracks, "lost tracks").toEqual([]);

    expect(party.phone.reportedErrors).toEqual([]);
    expect(heardTrackIds.length).toBeGreaterThan(100);
    expect(Object.values(counts), "dropouts, restarts and network stalls").not.toContain(0);
  },
);

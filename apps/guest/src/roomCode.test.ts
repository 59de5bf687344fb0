import { expect, it } from "vitest";

import { parseRoomCode } from "./roomCode";

it.each([
  ["lower case", "k7mq4x"],
  ["spaces", " K7M Q4X "],
  ["hyphens and dashes", "K7-MQ–4X"],
  ["full-width characters", "Ｋ７ＭＱ４Ｘ"],
  ["a join address", "https://party.example/r/k7mq4x"],
  ["a join address with a query", "party.example:8080/r/K7MQ4X/?from=chat"],
  ["a message around a join address", "Join us: https://party.example/r/K7MQ4X see you"],
  ["a message around a code", "Room code: K7MQ4X, thanks"],
])("reads a code from %s", (_, input) => {
  expect(parseRoomCode(input)).toBe("K7MQ4X");
});

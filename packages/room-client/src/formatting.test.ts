import { expect, it } from "vitest";

import { formatCount, formatDuration, formatMinutes, getInitial, isolateText } from "./formatting";

it.each([
  [0, "0:00"],
  [88_999, "1:28"],
  [600_000, "10:00"],
])("formats a duration of %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [5_000, "1 min"],
  [3_600_000, "1 h"],
  [7_500_000, "2 h 5 min"],
])("rounds %i ms to %s", (durationMs, expected) => {
  expect(formatMinutes(durationMs)).toBe(expected);
});

it.each([
  [1, "1 guest"],
  [0, "0 guests"],
])("formats a count of %i as %s", (count, expected) => {
  expect(formatCount(count, "guest")).toBe(expected);
});

it("keeps an emoji whole as an initial", () => {
  expect(getInitial("🎸 Theo")).toBe("🎸");
});

it.each([
  ["Arabic letters", "ليلى"],
  ["Hebrew letters", "נועה"],
  ["Arabic presentation forms", "\ufedf\ufef4\ufee0\ufef0"],
])("isolates a name in %s", (_, name) => {
  expect(isolateText(name)).toBe(`\u200e\u2068${name}\u2069`);
});

it("does not isolate left-to-right text", () => {
  expect(isolateText("Zoë")).toBe("Zoë");
});

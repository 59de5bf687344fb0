import type { Guest } from "@aux-populi/api";
import { buildGuest } from "@aux-populi/room-client/src/test";
import { screen, within } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { getButton, renderRoom } from "../../test/renderApp";

const getNames = () => screen.getAllByTestId("name").map((name) => name.textContent);

async function renderCrew(otherGuests: Guest[] = []) {
  const app = await renderRoom({ guests: [...otherGuests, buildGuest("sam")] });
  await app.user.click(screen.getByRole("tab", { name: "Crew" }));
  return app;
}

describe("the list", () => {
  it("starts with the viewer, followed by the longest streak", async () => {
    await renderCrew([buildGuest("maya"), buildGuest("theo", { streak: 2 })]);

    expect(getNames()).toEqual(["sam", "theo", "maya"]);
  });

  it("omits a guest who left", async () => {
    await renderCrew([buildGuest("maya", { status: "left" })]);

    expect(getNames()).toEqual(["sam"]);
  });

  it("shows a streak badge", async () => {
    await renderCrew([buildGuest("theo", { streak: 2 })]);

    expect(screen.getByRole("img", { name: "Win streak of 2" })).toHaveTextContent("🔥×2");
  });
});

describe("Leave", () => {
  async function openLeaveSheet() {
    const app = await renderCrew();
    await app.user.click(getButton("Leave"));
    return { ...app, sheet: within(screen.getByRole("alertdialog")) };
  }

  it("sends the command after a confirmation", async () => {
    const { user, server, sheet } = await openLeaveSheet();

    await user.click(sheet.getByRole("button", { name: "Leave" }));

    expect(server.commands).toMatchObject([{ type: "leave" }]);
  });

  it("cancels on Escape and restores the focus", async () => {
    const { user, server } = await openLeaveSheet();

    await user.keyboard("{Escape}");

    expect(server.commands).toEqual([]);
    expect(getButton("Leave")).toHaveFocus();
  });

  it("keeps the focus inside the sheet", async () => {
    const { user, sheet } = await openLeaveSheet();

    await user.tab();

    expect(sheet.getByRole("button", { name: "Leave" })).toHaveFocus();
  });
});

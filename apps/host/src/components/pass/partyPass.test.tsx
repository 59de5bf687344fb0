import { screen } from "@testing-library/react-native";

import { buildAccount } from "../../../dev/testing/FakeApi";
import { createFakes, pressButton, renderApp, renderRoom } from "../../../dev/testing/renderApp";

const nextYear = new Date(Date.now() + 365 * 24 * 3_600_000).toISOString();
const buyButtonName = "Buy · $19.99 a year";
const passAccount = buildAccount({ passActive: true, passExpiresAt: nextYear, roomCap: 150 });

async function renderPaywall(fakes = createFakes()) {
  const app = await renderApp("/", fakes);
  await pressButton(/Party Pass/);
  return app;
}

describe("the offer", () => {
  it("shows a skeleton until the store responds", async () => {
    const fakes = createFakes();
    fakes.billing.setOfferOutcome("pending");

    await renderPaywall(fakes);

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads the price on Retry after a store failure", async () => {
    const fakes = createFakes();
    fakes.billing.setOfferOutcome("failure");
    await renderPaywall(fakes);

    fakes.billing.setOfferOutcome("success");
    await pressButton("Retry");

    expect(screen.getByRole("button", { name: buyButtonName })).toBeEnabled();
  });

  it("is absent in a build with no store", async () => {
    const fakes = createFakes();
    fakes.billing.setOfferOutcome("noStore");

    await renderPaywall(fakes);

    expect(screen.getByText(/This app has no store/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Buy/ })).toBeNull();
  });

  it("is absent while the pass is active", async () => {
    await renderPaywall(createFakes({ account: passAccount }));

    expect(screen.getByText("Everyone's invited.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Buy/ })).toBeNull();
  });

  it("says that an open room keeps its cap", async () => {
    await renderRoom("/party-pass");

    expect(screen.getByText(/Your open room stays at 8 guests/)).toBeOnTheScreen();
  });
});

describe("Buy", () => {
  it("activates the pass and returns to the previous screen", async () => {
    const app = await renderPaywall();

    await pressButton(buyButtonName);

    await app.waitForRoute("/");
    expect(screen.getByText(/Active until/)).toBeOnTheScreen();
  });

  it("disables both buttons while the store's sheet is open", async () => {
    const app = await renderPaywall();
    app.billing.setPurchaseOutcome("pending");

    await pressButton(buyButtonName);

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });

  it.each([
    ["cancelled", "Purchase cancelled. You weren't charged."],
    ["failure", "The purchase didn't go through."],
  ] as const)("stays on the paywall when the outcome is %s", async (outcome, expectedMessage) => {
    const app = await renderPaywall();
    app.billing.setPurchaseOutcome(outcome);

    await pressButton(buyButtonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.api.account.passActive).toBe(false);
  });

  it("does not charge again when the receipt did not reach the server", async () => {
    const app = await renderPaywall();
    const buy = jest.spyOn(app.billing, "buy");
    app.api.disconnectNetwork();
    await pressButton(buyButtonName);

    app.api.resetHandlers();
    await pressButton("Retry");

    expect(app.api.account.passActive).toBe(true);
    expect(buy).toHaveBeenCalledTimes(1);
  });
});

describe("Restore", () => {
  it("activates a pass from another device", async () => {
    const app = await renderPaywall();
    app.billing.setRestorablePass(nextYear);

    await pressButton("Restore");

    await app.waitForRoute("/");
    expect(app.api.account.passExpiresAt).toBe(nextYear);
  });

  it("finds a pass that an operator granted", async () => {
    const app = await renderPaywall();
    app.api.account = passAccount;

    await pressButton("Restore");

    expect(screen.getByText("Your Party Pass is restored.")).toBeOnTheScreen();
  });

  it("finds nothing when the store's pass has expired", async () => {
    const app = await renderPaywall();
    app.billing.setRestorablePass("2020-01-01T00:00:00Z");

    await pressButton("Restore");

    expect(screen.getByText("No Party Pass found to restore.")).toBeOnTheScreen();
    await app.waitForRoute("/party-pass");
  });
});

it("sends the store's current receipt at launch", async () => {
  const fakes = createFakes();
  fakes.billing.setCurrentPass(nextYear);

  await renderApp("/", fakes);

  expect(fakes.api.account.passExpiresAt).toBe(nextYear);
});

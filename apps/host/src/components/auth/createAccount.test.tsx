import { screen } from "@testing-library/react-native";

import { buildAccount } from "../../../dev/testing/FakeApi";
import { createFakes, fillField, pressButton, renderApp } from "../../../dev/testing/renderApp";

async function renderCreateAccount() {
  const fakes = createFakes({ isSignedIn: false, account: buildAccount({ musicLinked: false }) });
  fakes.music.setPermission("undetermined");
  return renderApp("/create-account", fakes);
}

async function submitAccount(password = "party-time") {
  await fillField("Email", "new@example.com");
  await fillField("Password", password);
  await pressButton("Create account");
}

describe("Create account", () => {
  it("leads to Link Music", async () => {
    const app = await renderCreateAccount();

    await submitAccount();

    await app.waitForRoute("/link-music");
    expect(app.api.account.musicLinked).toBe(false);
  });

  it("records musicLinked and leads to Home once music is linked", async () => {
    const app = await renderCreateAccount();
    await submitAccount();

    await pressButton("Link music");

    await app.waitForRoute("/");
    expect(app.api.getRequestBodies("PATCH /account")).toEqual([{ musicLinked: true }]);
  });

  it("rejects a password of 7 characters without a request", async () => {
    const app = await renderCreateAccount();

    await submitAccount("1234567");

    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(app.api.requests).toEqual([]);
  });

  it.each([
    ["email_taken", "Email", "This email already has an account. Sign in instead."],
    ["password_too_long", "Password", "That password is too long. Try a shorter one."],
  ] as const)("shows %s on the %s field", async (code, label, expectedMessage) => {
    const app = await renderCreateAccount();
    app.api.rejectRoute("POST /auth/register", code);

    await submitAccount();

    expect(screen.getByLabelText(label)).toHaveProp("accessibilityHint", expectedMessage);
  });
});

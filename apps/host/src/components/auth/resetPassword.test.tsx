import { screen } from "@testing-library/react-native";

import { createFakes, fillField, pressButton, renderApp } from "../../../dev/testing/renderApp";

async function requestCode(fakes = createFakes({ isSignedIn: false })) {
  const app = await renderApp("/reset-password", fakes);
  await fillField("Email", "host@example.com");
  await pressButton("Send code");
  return app;
}

async function submitCode(resetCode: string) {
  await fillField("6-digit code", resetCode);
  await fillField("New password", "a-new-password");
  await pressButton("Save and sign in");
}

describe("Reset password", () => {
  it("signs in with a code that was typed with a space", async () => {
    const app = await requestCode();

    await submitCode("123 456");

    await app.waitForRoute("/");
    const expected = [
      { email: "host@example.com", resetCode: "123 456", password: "a-new-password" },
    ];
    expect(app.api.getRequestBodies("POST /auth/password-reset/confirm")).toEqual(expected);
  });

  it("does not spend an attempt on a code of 5 digits", async () => {
    const app = await requestCode();

    await submitCode("12345");

    expect(screen.getByText("Enter the 6 digits from the email.")).toBeOnTheScreen();
    expect(app.api.getRequestBodies("POST /auth/password-reset/confirm")).toEqual([]);
  });

  it("keeps the new password when the code is wrong", async () => {
    const app = await requestCode();
    app.api.rejectRoute("POST /auth/password-reset/confirm", "invalid_reset_code");

    await submitCode("123456");

    expect(screen.getByText("That code is wrong or has expired.")).toBeOnTheScreen();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("a-new-password");
  });

  it("sends a new code to the same address", async () => {
    const app = await requestCode();

    await pressButton("Send a new code");

    const expectedBody = { email: "host@example.com" };
    expect(app.api.getRequestBodies("POST /auth/password-reset")).toEqual([
      expectedBody,
      expectedBody,
    ]);
    expect(screen.getByText("A new code is on its way.")).toBeOnTheScreen();
  });

  it("stays on the first step when the server cannot send mail", async () => {
    const fakes = createFakes({ isSignedIn: false });
    fakes.api.rejectRoute("POST /auth/password-reset", "mail_unavailable");

    await requestCode(fakes);

    expect(screen.getByText("This server can't send email right now.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("host@example.com");
  });
});

import { screen } from "@testing-library/react-native";

import { sessionTokenKey } from "~/stores/sessionStore";

import { testToken } from "../../../dev/testing/FakeApi";
import {
  advanceTime,
  createFakes,
  fillField,
  pressButton,
  renderApp,
} from "../../../dev/testing/renderApp";

const renderSignedOut = (url: string) => renderApp(url, createFakes({ isSignedIn: false }));

async function submitLogin(email = "host@example.com", password = "party-time") {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

describe("Welcome", () => {
  it.each([
    ["Sign in", "/sign-in"],
    ["Create account", "/create-account"],
  ])("leads from %s to %s", async (buttonName, expectedRoute) => {
    const app = await renderSignedOut("/");
    expect(screen.getByText(/Let the room/)).toBeOnTheScreen();

    await pressButton(buttonName);

    await app.waitForRoute(expectedRoute);
  });
});

describe("Sign in", () => {
  it("stores the token and leads to Home when music is linked", async () => {
    const app = await renderSignedOut("/sign-in");

    await submitLogin();

    await app.waitForRoute("/");
    expect(app.secureStorage.items.get(sessionTokenKey)).toBe(testToken);
  });

  it("trims the email address and leaves the password as typed", async () => {
    const app = await renderSignedOut("/sign-in");

    await submitLogin("  host@example.com ", " party time ");

    const expected = [{ email: "host@example.com", password: " party time " }];
    expect(app.api.getRequestBodies("POST /auth/login")).toEqual(expected);
  });

  it("shows each field's error and sends nothing when the form is empty", async () => {
    const app = await renderSignedOut("/sign-in");

    await pressButton("Sign in");

    expect(screen.getByText("Enter an email address like you@example.com.")).toBeOnTheScreen();
    expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
    expect(app.api.requests).toEqual([]);
  });

  it("shows a toast and keeps the input when the password is wrong", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.rejectRoute("POST /auth/login", "invalid_credentials");

    await submitLogin();

    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("party-time");
  });

  it("shows progress until the request times out after 10 s", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.stallRoute("POST /auth/login");
    await submitLogin();

    await advanceTime(9_900);
    expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
    await advanceTime(200);

    expect(screen.getByText("The server took too long to answer.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign in" })).not.toBeBusy();
  });

  it("signs in from the toast's Retry once the server is reachable", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.disconnectNetwork();
    await submitLogin();
    expect(screen.getByText("Can't reach the server. Check your connection.")).toBeOnTheScreen();

    app.api.resetHandlers();
    await pressButton("Retry");

    await app.waitForRoute("/");
  });

  it("dismisses the failure toast when the form is sent again", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.rejectRoute("POST /auth/login", "invalid_credentials");
    await submitLogin();

    app.api.resetHandlers();
    await submitLogin();

    expect(screen.queryByText("That email and password don't match.")).toBeNull();
  });

  it("reveals the password on request", async () => {
    await renderSignedOut("/sign-in");
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

    await pressButton("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });
});

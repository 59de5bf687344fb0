import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createMockedAdapter } from "../../../dev/music/testing/createMockedAdapter";
import { mockAccount, MockSubsonicServer } from "../../../dev/music/testing/MockSubsonicServer";
import { createFakes, fillField, pressButton, renderApp } from "../../../dev/testing/renderApp";

describe("with a permission prompt", () => {
  function renderLinkMusic(permission = "undetermined") {
    const fakes = createFakes();
    fakes.music.setPermission(permission);
    return renderApp("/link-music", fakes);
  }

  it("leads to Home once the host allows access", async () => {
    const app = await renderLinkMusic();
    await pressButton("Link music");
    await app.waitForRoute("/");
  });

  it("explains a refusal and opens the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const app = await renderLinkMusic();
    app.music.setPromptResult("denied");

    await pressButton("Link music");
    await pressButton("Open Settings");

    expect(screen.getByText(/needs your library to find and play/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("leads to Home when access is allowed on another try", async () => {
    const app = await renderLinkMusic("denied");
    await pressButton("Try again");
    await app.waitForRoute("/");
  });

  it("says that rooms need a subscription until there is one", async () => {
    const app = await renderLinkMusic();
    app.music.setSubscription(false);
    await pressButton("Link music");
    expect(await screen.findByText(/Rooms need an active music subscription/)).toBeOnTheScreen();

    app.music.setSubscription(true);
    await pressButton("Retry");

    await app.waitForRoute("/");
  });

  it("offers Retry while the library is unreachable", async () => {
    const app = await renderLinkMusic();
    app.music.setNetworkAvailable(false);
    await pressButton("Link music");
    expect(await screen.findByText("Your library isn't answering.")).toBeOnTheScreen();

    app.music.setNetworkAvailable(true);
    await pressButton("Retry");

    await app.waitForRoute("/");
  });

  it("starts over with another library", async () => {
    const app = await renderLinkMusic();
    app.music.setSubscription(false);
    await pressButton("Link music");
    await pressButton("Link another library");
    expect(await screen.findByText("Bring your music.")).toBeOnTheScreen();
  });

  it("signs out", async () => {
    const app = await renderLinkMusic();
    await pressButton("Sign out");
    await app.waitForRoute("/welcome");
  });
});

describe("with a library server", () => {
  const renderForm = ({ music }) => renderApp("/link-music", { ...createFakes(), music });

  async function submitForm(address, password = mockAccount.password) {
    await fillField("Server address", address);
    await fillField("Username", mockAccount.username);
    await fillField("Password", password);
    await pressButton("Link music");
  }

  function createPasswordOnlyAdapter() {
    const server = new MockSubsonicServer("http://nas.local");
    server.tokenErrorCode = 41;
    return createMockedAdapter(server);
  }

  it("leads to Home after signing in", async () => {
    const app = await renderForm(createMockedAdapter());
    await submitForm(" Music.test/ ");
    await app.waitForRoute("/");
  });

  it("names each empty field and sends nothing", async () => {
    const adapter = createMockedAdapter();
    await renderForm(adapter);
    await pressButton("Link music");
    expect(await screen.findAllByText(/^Enter your/)).toHaveLength(3);
    expect(adapter.server.requests).toEqual([]);
  });

  it.each([
    ["my server", mockAccount.password, /^Enter an address like/],
    ["elsewhere.test", mockAccount.password, /^Nothing answers at this address/],
    ["music.test/blog", mockAccount.password, /^This isn't a music server/],
    ["music.test", "wrong", /^Wrong username or password/],
  ])("explains the failure for %p and keeps the input", async (address, password, expected) => {
    await renderForm(createMockedAdapter());
    await submitForm(address, password);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText("Server address")).toHaveDisplayValue(address);
  });

  it("links over plain HTTP after the host agrees", async () => {
    const app = await renderForm(createPasswordOnlyAdapter());
    await submitForm("nas.local");
    await pressButton("Link anyway");
    await app.waitForRoute("/");
  });

  it("sends no password when the host declines", async () => {
    const adapter = createPasswordOnlyAdapter();
    await renderForm(adapter);
    await submitForm("nas.local");
    await pressButton("Cancel");
    expect(adapter.server.requests.filter((url) => url.searchParams.has("p"))).toEqual([]);
  });

  it("asks for consent again for another address", async () => {
    const adapter = createPasswordOnlyAdapter();
    await renderForm(adapter);
    await submitForm("nas.local", "wrong");
    await pressButton("Link anyway");
    adapter.server.baseUrl = "http://other.local";

    await submitForm("other.local");

    expect(await screen.findByText("Link without encryption?")).toBeOnTheScreen();
  });

  it("fills in the saved server when its login stopped working", async () => {
    const adapter = createMockedAdapter();
    await adapter.music.linkLibrary({ address: "music.test", ...mockAccount });
    adapter.server.password = "changed";

    await renderForm(adapter);

    expect(await screen.findByText(/saved login stopped working/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Server address")).toHaveDisplayValue("https://music.test");
  });
});

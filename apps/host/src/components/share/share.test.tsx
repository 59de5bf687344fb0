import { screen, within } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import Svg from "react-native-svg";

import { createJsonResponse } from "../../../dev/testing/FakeApi";
import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { pressButton, renderRoom } from "../../../dev/testing/renderApp";

const joinUrl = "https://party.example/r/K7MQ4X";
const displayTokenRoute = "POST /rooms/K7MQ4X/display-token";

describe("Share", () => {
  it("shows the QR code, the room code, the join address and the expiry", async () => {
    await renderRoom("/room/share");

    expect(screen.getByLabelText("QR code to join this room")).toBeOnTheScreen();
    expect(screen.getByText("K7MQ4X")).toBeOnTheScreen();
    expect(screen.getByText("party.example/r/K7MQ4X")).toBeOnTheScreen();
    expect(screen.getByText(/This code works until/)).toBeOnTheScreen();
  });

  it("copies the code", async () => {
    const setClipboardText = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
    await renderRoom("/room/share");

    await pressButton("Copy code");

    expect(setClipboardText).toHaveBeenCalledWith("K7MQ4X");
    expect(screen.getByText("Code copied.")).toBeOnTheScreen();
  });

  it("sends the join link", async () => {
    const { sharing } = await renderRoom("/room/share");

    await pressButton("Send link");

    expect(sharing.texts).toEqual([`Pick the music at Rooftop Friday: ${joinUrl}`]);
  });

  it("shares the QR code as a PNG file", async () => {
    const { sharing } = await renderRoom("/room/share");
    const qrCode = within(screen.getByLabelText("QR code to join this room")).UNSAFE_getByType(Svg);
    qrCode.instance.toDataURL = (callback: (content: string) => void) => callback("cG5n");

    await pressButton("Share the QR code as an image");

    expect(sharing.files).toEqual([
      { name: "join-K7MQ4X.png", mimeType: "image/png", content: "cG5n", encoding: "base64" },
    ]);
  });

  it("sends the display link with its token", async () => {
    const { api, sharing } = await renderRoom("/room/share");
    const displayUrl = `${joinUrl}/display#token`;
    api.setHandler(displayTokenRoute, () =>
      createJsonResponse({ displayToken: "token", displayUrl }),
    );
    await pressButton("Big screen");

    await pressButton("Send the link");

    expect(sharing.texts).toEqual([displayUrl]);
  });

  it("shows a toast when the display token is refused", async () => {
    const { api } = await renderRoom("/room/share");
    api.setHandler(displayTokenRoute, () => createJsonResponse({ code: "unavailable" }, 503));

    await pressButton("Big screen");

    expect(await screen.findByText("Couldn't get the big screen link.")).toBeOnTheScreen();
  });

  it("sends the poster link", async () => {
    const { sharing } = await renderRoom("/room/share");
    await pressButton("Print poster");

    await pressButton("Send the link");

    expect(sharing.texts).toEqual([`${joinUrl}/poster`]);
  });

  it("says when the room is full", async () => {
    await renderRoom("/room/share", buildPartySnapshot({ cap: 3 }));

    expect(screen.getByText("The room is full. Nobody new can join.")).toBeOnTheScreen();
  });
});

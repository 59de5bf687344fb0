import type { ErrorCode, JoinRequest } from "@aux-populi/api";
import { buildGuest } from "@aux-populi/room-client/src/test";
import { getThemeVariables } from "@aux-populi/theme";
import { screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";

import { saveSession } from "../stores/identity";
import { getButton, renderApp, roomCode } from "../test/renderApp";

const createFailure = (code: ErrorCode) => Response.json({ code, message: code }, { status: 400 });
const createSession = () => Response.json({ sessionToken: "new-token", guest: buildGuest("sam") });

function renderJoin(path = `/r/${roomCode}`) {
  const joinRequests: JoinRequest[] = [];
  const respondToJoin = vi.fn<() => Response | Promise<Response>>(createSession);
  vi.stubGlobal("fetch", async (request: Request) => {
    if (!request.url.includes(roomCode)) return createFailure("room_not_found");
    if (request.method === "GET") return Response.json({ name: "Rooftop Friday", theme: "lagoon" });
    joinRequests.push(await request.json());
    return respondToJoin();
  });
  const app = renderApp(path);
  const submitName = (name: string) =>
    app.user.type(screen.getByLabelText("Your name"), `${name}{Enter}`);
  return { ...app, joinRequests, respondToJoin, submitName };
}

it("prefills the code from the address", () => {
  renderJoin("/r/k7mq4x");

  expect(screen.getByLabelText("Room code")).toHaveValue(roomCode);
});

it("shows the room's name and theme once the typed code is complete", async () => {
  const { user } = renderJoin("/");

  await user.keyboard("k7m q4x");

  await screen.findByRole("heading", { name: "Rooftop Friday" });
  const actual = document.documentElement.style.getPropertyValue("--color-primary");
  expect(actual).toBe(getThemeVariables("lagoon")["--color-primary"]);
});

it("replaces a prefilled code with a pasted one", async () => {
  const { user } = renderJoin("/r/AAAAAA");

  await user.click(screen.getByLabelText("Room code"));
  await user.paste("k7m-q4x");

  expect(screen.getByLabelText("Room code")).toHaveValue(roomCode);
});

it("reports an unknown code before the form is submitted", async () => {
  renderJoin("/r/AAAAAA");

  expect(await screen.findByRole("alert")).toHaveTextContent("Room not found.");
});

it("focuses an incomplete code on submit", async () => {
  const { submitName } = renderJoin("/r/K7M");

  await submitName("Sam");

  await screen.findByRole("alert");
  expect(screen.getByLabelText("Room code")).toHaveFocus();
  expect(screen.getByLabelText("Room code")).toHaveAccessibleDescription(/6 characters/);
});

it("rejects a blank name without a request", async () => {
  const { submitName, joinRequests } = renderJoin();

  await submitName("   ");

  await screen.findByRole("alert");
  expect(screen.getByLabelText("Your name")).toHaveAccessibleDescription(/Enter your name/);
  expect(joinRequests).toEqual([]);
});

it.each<[ErrorCode, string]>([
  ["room_full", "Room is full."],
  ["room_locked", "This room is locked."],
  ["name_too_long", "That name is too long."],
  ["guest_kicked", "You were removed"],
  ["rate_limited", "Too many tries."],
])("explains %s and keeps the name", async (code, expectedMessage) => {
  const { submitName, respondToJoin } = renderJoin();
  respondToJoin.mockReturnValue(createFailure(code));

  await submitName("Sam");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Your name")).toHaveValue("Sam");
});

it("connects with the token of the join response", async () => {
  const { submitName, server, waitForConnection } = renderJoin();

  await submitName("Sam");

  await waitForConnection();
  expect(server.sockets[0]?.url).toContain(`room=${roomCode}&token=new-token`);
});

it("moves to the room's address after a typed code", async () => {
  const { user, submitName, waitForConnection } = renderJoin("/");
  await user.keyboard(roomCode);

  await submitName("Sam");

  await waitForConnection();
  expect(window.location.pathname).toBe(`/r/${roomCode}`);
});

it("retries a lost response with the same joinId", async () => {
  const { user, submitName, respondToJoin, joinRequests, waitForConnection } = renderJoin();
  respondToJoin.mockRejectedValueOnce(new TypeError("network"));
  await submitName("Sam");

  await user.click(await screen.findByRole("button", { name: "Retry" }));

  await waitForConnection();
  const expectedJoinId = joinRequests[0]?.joinId ?? "missing";
  expect(joinRequests.map(({ joinId }) => joinId)).toEqual([expectedJoinId, expectedJoinId]);
});

it("sends one request for a triple tap", async () => {
  const { user, respondToJoin, joinRequests } = renderJoin();
  respondToJoin.mockReturnValue(new Promise(() => undefined));
  await user.type(screen.getByLabelText("Your name"), "Sam");

  await user.tripleClick(getButton("Join the party"));

  await vi.waitFor(() => expect(joinRequests).toHaveLength(1));
});

it("remembers the name from another room", () => {
  saveSession("OTHER2", "other-token", "Zoë");

  renderJoin();

  expect(screen.getByLabelText("Your name")).toHaveValue("Zoë");
});

it("shows the form when the server does not know the stored token", async () => {
  saveSession(roomCode, "old-token", "Sam");
  const { waitForConnection, closeConnection } = renderJoin();
  await waitForConnection();

  await closeConnection(4505);

  expect(await screen.findByLabelText("Your name")).toHaveValue("Sam");
});

it("resumes a guest who left with the stored token", async () => {
  saveSession(roomCode, "old-token", "Sam");
  const { user, joinRequests, acceptConnection, closeConnection, waitForConnection } = renderJoin();
  await acceptConnection();
  await closeConnection(4506);

  await user.click(getButton("Rejoin"));
  await user.click(getButton("Join the party"));

  await waitForConnection();
  expect(joinRequests[0]?.sessionToken).toBe("old-token");
});

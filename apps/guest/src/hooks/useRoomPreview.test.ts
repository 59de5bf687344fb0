import { renderHook, waitFor } from "@testing-library/react";
import { expect, it, vi } from "vitest";

import { advanceTime } from "../test/renderApp";
import { useRoomPreview } from "./useRoomPreview";

it("ignores a late response to an earlier code", async () => {
  let sendLateResponse: (response: Response) => void;
  const lateResponse = new Promise<Response>((resolve) => (sendLateResponse = resolve));
  vi.stubGlobal("fetch", async ({ url }: Request) =>
    url.endsWith("AAAAAA") ? lateResponse : Response.json({ name: "New room" }),
  );
  const { result, rerender } = renderHook(useRoomPreview, { initialProps: "AAAAAA" });
  rerender("BBBBBB");
  await waitFor(() => expect(result.current.preview).toBeDefined());

  sendLateResponse!(Response.json({ name: "Old room" }));

  await advanceTime(0);
  expect(result.current.preview?.name).toBe("New room");
});

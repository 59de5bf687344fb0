import type { ReactElement } from "react";
import { IoPrint } from "react-icons/io5";

import { Poster } from "../components/poster/Poster";
import { Button } from "../components/shared/Button";
import { MessageScreen } from "../components/shared/MessageScreen";
import { useDocumentTheme } from "../hooks/useDocumentTheme";
import { useDocumentTitle } from "../hooks/useDocumentTitle";
import { useRoomPreview } from "../hooks/useRoomPreview";
import { getJoinFailure } from "../messages/joinFailures";
import { roomCodeLength } from "../roomCode";

export default function PosterPage({ code }: { code: string }): ReactElement {
  const { preview, failureCode } = useRoomPreview(code);
  useDocumentTheme(preview?.theme);
  useDocumentTitle(preview?.name);

  if (failureCode || code.length < roomCodeLength) {
    const { title, hint, isRetryable } = getJoinFailure(failureCode ?? "room_not_found");
    return (
      <MessageScreen emoji="🪧" title={title} description={hint}>
        {isRetryable && <Button onClick={() => window.location.reload()}>Retry</Button>}
      </MessageScreen>
    );
  }
  return (
    <main className="full-screen flex flex-col items-center gap-5 bg-tint p-gutter print:fixed print:inset-0 print:min-h-0 print:justify-center print:bg-qr-light print:bg-none print:p-0">
      <div className="w-full max-w-xs print:hidden">
        <Button disabled={!preview} onClick={() => window.print()}>
          <IoPrint aria-hidden className="size-5" />
          Print poster
        </Button>
      </div>
      {preview ? (
        <Poster code={code} roomName={preview.name} />
      ) : (
        <div
          role="progressbar"
          aria-label="Loading the poster"
          className="h-[70vh] w-full max-w-xl animate-pulse rounded-card bg-text/10"
        />
      )}
    </main>
  );
}

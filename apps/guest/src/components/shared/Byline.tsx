import type { ReactElement } from "react";

/** "Artist · detail" on one line, in a flex parent. A long artist is truncated first. */
export function Byline({ artist, detail }: { artist: string; detail: string }): ReactElement {
  return (
    <>
      <bdi className="truncate">{artist}</bdi>
      {artist && detail && <span className="whitespace-pre"> · </span>}
      <bdi className="max-w-[60%] shrink-0 truncate">{detail}</bdi>
    </>
  );
}

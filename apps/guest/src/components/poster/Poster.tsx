import clsx from "clsx";
import type { ReactElement } from "react";

import { JoinCard } from "../shared/JoinCard";
import { Logo } from "../shared/Logo";

const maxShortNameLength = 16;

const steps = [
  { title: "Scan the code", description: "Point your camera at it. No app, no account." },
  { title: "Pick a name", description: "So the room knows who has great taste." },
  { title: "Request and vote", description: "Add your songs and choose what's next." },
];

/** A sheet of 40 by 54 em. At 4.8 mm per em it fits inside the margins of both A4 and Letter. */
export function Poster({ code, roomName }: { code: string; roomName: string }): ReactElement {
  return (
    <article className="flex h-[54em] w-[40em] shrink-0 flex-col items-center justify-between rounded-[1.5em] bg-qr-light p-[2.2em] text-center text-[length:min((100vw_-_2.5rem)/40,max((100vh_-_7.5rem)/54,0.6rem))] leading-tight text-background [-webkit-print-color-adjust:exact] [print-color-adjust:exact] print:text-[4.8mm]">
      <p className="display-type flex items-center gap-[0.45em] text-[1.5em]">
        <Logo className="size-[1.6em]" />
        Aux Populi
      </p>
      <div className="w-full">
        <p className="text-[1.2em] font-bold uppercase tracking-widest">You pick the music at</p>
        <h1
          dir="auto"
          className={clsx(
            "display-type line-clamp-3 break-words pb-[0.1em] leading-[1.1]",
            roomName.length > maxShortNameLength ? "text-[2.8em]" : "text-[4.2em]",
          )}
        >
          {roomName}
        </h1>
      </div>
      <JoinCard
        code={code}
        joinUrl={`${window.location.origin}/r/${code}`}
        className="text-[1.1em]"
      />
      <ol className="grid grid-cols-3 gap-[1.2em]">
        {steps.map(({ title, description }, index) => (
          <li key={title}>
            <span
              aria-hidden
              className="display-type mx-auto flex size-[1.8em] items-center justify-center rounded-full bg-background text-[1.3em] text-text"
            >
              {index + 1}
            </span>
            <h2 className="display-type mb-[0.2em] mt-[0.4em] text-[1.3em]">{title}</h2>
            <p>{description}</p>
          </li>
        ))}
      </ol>
    </article>
  );
}

import { fixedColors } from "@aux-populi/theme";
import clsx from "clsx";
import { QRCodeSVG } from "qrcode.react";
import type { ReactElement } from "react";

interface JoinCardProps {
  code: string;
  joinUrl: string;
  /** Sets the font size, from which the card's dimensions derive. */
  className: string;
}

/** The QR code with the room code and the address at which to type it. */
export function JoinCard({ code, joinUrl, className }: JoinCardProps): ReactElement {
  return (
    <div
      className={clsx(
        "w-[18em] shrink-0 rounded-[2em] bg-accent p-[1.25em] text-center text-background",
        className,
      )}
    >
      <QRCodeSVG
        value={joinUrl}
        level="M"
        marginSize={3}
        fgColor={fixedColors.qrDark}
        bgColor={fixedColors.qrLight}
        aria-label={`QR code to join room ${code}`}
        className="size-[15.5em] rounded-[1.1em]"
      />
      <p className="mt-[0.25em] font-display text-[2.6em] font-extrabold leading-[1.25] tracking-wide">
        {code}
      </p>
      <p className="break-words text-[1.2em] font-bold leading-tight">{new URL(joinUrl).host}</p>
    </div>
  );
}

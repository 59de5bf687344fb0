import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { BrandedScreen } from "./BrandedScreen";

export interface MessageScreenProps {
  emoji: string;
  title: string;
  description: string;
  children?: ReactNode;
}

/** Replaces the whole page with one message and its actions. */
export function MessageScreen({
  emoji,
  title,
  description,
  children,
}: MessageScreenProps): ReactElement {
  const headingRef = useRef<HTMLHeadingElement>(null);
  // The focused control has just been unmounted. Screen readers read the new focus target.
  useEffect(() => headingRef.current?.focus(), []);

  return (
    <BrandedScreen>
      <div className="mx-auto flex w-full max-w-sm flex-col gap-3 text-center">
        <span aria-hidden className="mb-3 animate-pop text-[5rem] leading-none">
          {emoji}
        </span>
        <h1 ref={headingRef} tabIndex={-1} className="display-type text-title !outline-none">
          {title}
        </h1>
        <p className="mb-5 break-words">{description}</p>
        {children}
      </div>
    </BrandedScreen>
  );
}

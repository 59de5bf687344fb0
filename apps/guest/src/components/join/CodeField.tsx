import clsx from "clsx";
import { type ClipboardEvent, type ReactElement, useId } from "react";

import type { JoinFailure } from "../../messages/joinFailures";
import { parseRoomCode, roomCodeLength } from "../../roomCode";
import { FieldError } from "./FieldError";

interface CodeFieldProps {
  code: string;
  failure: JoinFailure | undefined;
  autoFocus: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six tiles, so that paste and screen readers work as usual. */
export function CodeField({ code, failure, autoFocus, onChange }: CodeFieldProps): ReactElement {
  const inputId = useId();
  const errorId = useId();
  const activeIndex = Math.min(code.length, roomCodeLength - 1);

  function replaceWithPastedCode(event: ClipboardEvent): void {
    const pastedCode = parseRoomCode(event.clipboardData.getData("text"));
    if (pastedCode.length < roomCodeLength) return;
    event.preventDefault();
    onChange(pastedCode);
  }

  return (
    <div>
      <label htmlFor={inputId} className="eyebrow mb-2 block">
        Room code
      </label>
      <div className="group relative">
        <div aria-hidden className="grid grid-cols-6 gap-1.5 xs:gap-2">
          {Array.from({ length: roomCodeLength }, (_, index) => (
            <span
              key={index}
              className={clsx(
                "display-type flex h-button items-center justify-center rounded-row border-2 bg-surface text-heading",
                failure ? "border-danger" : "border-text/15",
                index === activeIndex && "group-focus-within:border-text",
              )}
            >
              {code[index]}
            </span>
          ))}
        </div>
        <input
          id={inputId}
          name="code"
          value={code}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="next"
          aria-invalid={Boolean(failure)}
          aria-describedby={failure && errorId}
          onChange={(event) => onChange(parseRoomCode(event.target.value))}
          onPaste={replaceWithPastedCode}
          // The tiles show no caret, so editing always happens at the end.
          onClick={(event) => event.currentTarget.setSelectionRange(code.length, code.length)}
          className="absolute inset-0 size-full bg-transparent text-transparent caret-transparent !outline-none selection:bg-transparent"
        />
      </div>
      {failure && <FieldError id={errorId} failure={failure} />}
    </div>
  );
}

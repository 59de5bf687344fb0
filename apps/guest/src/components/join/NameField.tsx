import clsx from "clsx";
import { type ReactElement, useId } from "react";

import type { JoinFailure } from "../../messages/joinFailures";
import { FieldError } from "./FieldError";

interface NameFieldProps {
  name: string;
  failure: JoinFailure | undefined;
  autoFocus: boolean;
  onChange: (name: string) => void;
}

export function NameField({ name, failure, autoFocus, onChange }: NameFieldProps): ReactElement {
  const inputId = useId();
  const errorId = useId();
  return (
    <div>
      <label htmlFor={inputId} className="eyebrow mb-2 block">
        Your name
      </label>
      <input
        id={inputId}
        name="name"
        value={name}
        dir="auto"
        placeholder="What should we call you?"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect="off"
        spellCheck={false}
        enterKeyHint="go"
        aria-invalid={Boolean(failure)}
        aria-describedby={failure && errorId}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(
          "h-button w-full rounded-input border-2 bg-surface px-4 !outline-none placeholder:text-muted",
          failure ? "border-danger" : "border-text/15 focus:border-primary",
        )}
      />
      {failure && <FieldError id={errorId} failure={failure} />}
    </div>
  );
}

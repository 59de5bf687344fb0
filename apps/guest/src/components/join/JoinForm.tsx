import { type ReactElement, useState } from "react";

import { useJoinRoom } from "../../hooks/useJoinRoom";
import { getJoinFailure, type JoinFailure } from "../../messages/joinFailures";
import { getLastName } from "../../stores/identity";
import { Button } from "../shared/Button";
import { CodeField } from "./CodeField";
import { FieldError } from "./FieldError";
import { NameField } from "./NameField";

interface JoinFormProps {
  code: string;
  isRoomMissing: boolean;
  onCodeChange: (code: string) => void;
  onJoined: () => void;
}

export function JoinForm(props: JoinFormProps): ReactElement {
  const { code, isRoomMissing, onCodeChange, onJoined } = props;
  const [name, setName] = useState(getLastName);
  const [submitFailure, setSubmitFailure] = useState<JoinFailure>();
  const { isJoining, joinRoom } = useJoinRoom();
  const failure = submitFailure ?? (isRoomMissing ? getJoinFailure("room_not_found") : undefined);

  async function submitForm(form: HTMLFormElement): Promise<void> {
    if (isJoining) return;
    setSubmitFailure(undefined);
    const failureCode = await joinRoom(code, name);
    if (!failureCode) return onJoined();
    const newFailure = getJoinFailure(failureCode);
    setSubmitFailure(newFailure);
    if (newFailure.field) form.querySelector<HTMLElement>(`[name=${newFailure.field}]`)?.focus();
  }

  return (
    <form
      className="flex flex-col gap-4 xs:gap-5"
      onChange={() => setSubmitFailure(undefined)}
      onPaste={() => setSubmitFailure(undefined)}
      onSubmit={(event) => {
        event.preventDefault();
        void submitForm(event.currentTarget);
      }}
    >
      <CodeField
        code={code}
        failure={failure?.field === "code" ? failure : undefined}
        autoFocus={!code}
        onChange={onCodeChange}
      />
      <div>
        <NameField
          name={name}
          failure={failure?.field === "name" ? failure : undefined}
          autoFocus={Boolean(code) && !name}
          onChange={setName}
        />
        {failure && !failure.field && <FieldError failure={failure} />}
      </div>
      <Button type="submit" aria-disabled={isJoining}>
        {isJoining && (
          <span className="size-5 animate-spin rounded-full border-[3px] border-current border-t-transparent" />
        )}
        {isJoining ? "Joining…" : failure?.isRetryable ? "Retry" : "Join the party"}
      </Button>
    </form>
  );
}

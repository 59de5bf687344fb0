import type { ReactElement } from "react";
import { IoAlertCircle } from "react-icons/io5";

import type { JoinFailure } from "../../messages/joinFailures";

export function FieldError({ id, failure }: { id?: string; failure: JoinFailure }): ReactElement {
  return (
    <div id={id} role="alert" className="mt-2.5 flex gap-2 text-detail">
      <IoAlertCircle aria-hidden className="size-5 shrink-0 text-danger" />
      <p>
        <strong className="text-danger">{failure.title}</strong> {failure.hint}
      </p>
    </div>
  );
}

import { type KeyboardEvent, type ReactElement, useEffect, useId, useRef } from "react";
import { createPortal } from "react-dom";

import { Button } from "./Button";

interface ConfirmationSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Called after a confirmation, a cancellation, Escape or a tap on the backdrop. */
  onClose: () => void;
}

/** A modal bottom sheet. It manages focus itself because Safari has `<dialog>` only since 15.4. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const confirmRef = useRef<HTMLButtonElement>(null);
  const cancelRef = useRef<HTMLButtonElement>(null);
  const titleId = useId();
  const descriptionId = useId();

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    cancelRef.current?.focus();
    return () => opener?.focus();
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === "Escape") props.onClose();
    if (event.key !== "Tab") return;
    event.preventDefault();
    (event.target === confirmRef.current ? cancelRef : confirmRef).current?.focus();
  }

  function confirmAndClose(): void {
    props.onConfirm();
    props.onClose();
  }

  return createPortal(
    <div className="fixed inset-0 z-30 flex items-end justify-center desktop:items-center">
      <div className="absolute inset-0 touch-none bg-background/80" onClick={props.onClose} />
      <div
        role="alertdialog"
        aria-modal
        aria-labelledby={titleId}
        aria-describedby={descriptionId}
        tabIndex={-1}
        onKeyDown={handleKeyDown}
        className="pb-safe relative flex max-h-full w-full max-w-md animate-rise flex-col gap-2 overflow-y-auto rounded-t-artwork bg-accent px-6 pt-7 text-center text-background !outline-none desktop:rounded-artwork"
      >
        <h2 id={titleId} className="display-type line-clamp-3 shrink-0 break-words text-heading">
          {props.title}
        </h2>
        <p id={descriptionId} className="mb-3 text-detail font-semibold">
          {props.description}
        </p>
        <Button ref={confirmRef} variant="inverted" onClick={confirmAndClose}>
          {props.confirmLabel}
        </Button>
        <Button ref={cancelRef} variant="text" onClick={props.onClose}>
          {props.cancelLabel}
        </Button>
      </div>
    </div>,
    document.body,
  );
}

import type { ReactElement } from "react";

import { dismissToast, useToastStore } from "../../stores/toast";

export function ToastRegion(): ReactElement {
  const toast = useToastStore((store) => store.toast);
  return (
    <div
      role="status"
      className="empty:absolute desktop:fixed desktop:inset-x-0 desktop:bottom-8 desktop:mx-auto desktop:w-fit desktop:max-w-lg"
    >
      {toast && (
        <div
          key={toast.message}
          data-testid="toast"
          onClick={dismissToast}
          className="flex animate-rise items-center gap-3 rounded-input bg-text px-4 py-3.5 font-semibold text-background shadow-xl"
        >
          <span aria-hidden className="text-action">
            {toast.emoji}
          </span>
          <p className="line-clamp-3 min-w-0 break-words">{toast.message}</p>
        </div>
      )}
    </div>
  );
}

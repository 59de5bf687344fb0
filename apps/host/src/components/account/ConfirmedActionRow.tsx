import { useState, type ComponentProps, type ReactElement } from "react";

import { CardRow, ConfirmationSheet } from "~/components/shared";
import type { RetryableMutation } from "~/hooks/useRetryableMutation";

interface ConfirmedActionRowProps extends Omit<ComponentProps<typeof CardRow>, "onPress"> {
  confirmation: { title: string; message: string; confirmTitle: string };
  mutation: RetryableMutation;
}

/** A row that runs `mutation` after the host confirms in a sheet. */
export function ConfirmedActionRow({
  confirmation,
  mutation,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <CardRow {...rowProps} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        {...confirmation}
        isVisible={isConfirming}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

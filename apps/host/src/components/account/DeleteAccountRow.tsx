import type { ReactElement } from "react";

import { useAccount } from "~/hooks/useAccount";
import { useDeleteAccount } from "~/hooks/useDeleteAccount";

import { ConfirmedActionRow } from "./ConfirmedActionRow";

const erasureWarning = "This ends any open room and erases your account. It can't be undone.";
const subscriptionWarning = "If you bought your Party Pass in a store, cancel it there too.";

export function DeleteAccountRow(): ReactElement {
  const hasPass = useAccount().data?.passActive;
  return (
    <ConfirmedActionRow
      emoji="🗑️"
      title="Delete account"
      subtitle="Erases all your data"
      confirmation={{
        title: "Delete your account?",
        message: hasPass ? `${erasureWarning} ${subscriptionWarning}` : erasureWarning,
        confirmTitle: "Delete everything",
      }}
      mutation={useDeleteAccount()}
    />
  );
}

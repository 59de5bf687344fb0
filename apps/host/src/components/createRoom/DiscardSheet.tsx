import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { ConfirmationSheet } from "~/components/shared";

/** Asks before the back button, the back gesture or Android's back discards the form. */
export function DiscardSheet({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    if (action.type === "GO_BACK" || action.type === "POP") setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title="Discard this room?"
      message="What you entered won't be saved."
      confirmTitle="Discard"
      closeTitle="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

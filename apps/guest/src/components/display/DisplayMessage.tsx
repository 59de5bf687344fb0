import type { ReactElement } from "react";

import { useRootFontSize } from "../../hooks/useRootFontSize";
import { MessageScreen, type MessageScreenProps } from "../shared/MessageScreen";

/** A `MessageScreen` that grows with the screen. */
export function DisplayMessage(props: MessageScreenProps): ReactElement {
  useRootFontSize("max(1rem, min(100vw / 48, 100vh / 27))");
  return <MessageScreen {...props} />;
}

import type { ReactElement } from "react";

import { Icon } from "~/components/shared";

export function AddSongIcon(): ReactElement {
  return <Icon name="add-circle" size={30} tone="primary" />;
}

import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { FormField } from "~/forms/FormField";
import { countNameCharacters, maxRoomNameLength, type CreateRoomValues } from "~/forms/schemas";

export function RoomNameField({ control }: { control: Control<CreateRoomValues> }): ReactElement {
  const name = useWatch({ control, name: "name" });
  return (
    <FormField
      control={control}
      name="name"
      label="Room name"
      placeholder="What's the occasion?"
      counter={{ count: countNameCharacters(name), limit: maxRoomNameLength }}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

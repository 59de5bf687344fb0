import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { DiscardSheet } from "~/components/createRoom/DiscardSheet";
import { ModeField } from "~/components/createRoom/ModeField";
import { RoomCapRow } from "~/components/createRoom/RoomCapRow";
import { RoomNameField } from "~/components/createRoom/RoomNameField";
import { SeedField } from "~/components/createRoom/SeedField";
import { Button, Header, Screen } from "~/components/shared";
import { useCreateRoomForm } from "~/hooks/useCreateRoomForm";
import { useGoBack } from "~/hooks/useGoBack";
import { useIsRoomOpen } from "~/hooks/useIsRoomOpen";

export default function CreateRoomScreen(): ReactElement {
  const goBack = useGoBack("/");
  const { form, isSubmitting, submitForm } = useCreateRoomForm();
  const { control, formState } = form;
  const isRoomOpen = useIsRoomOpen();

  return (
    <Screen
      header={<Header title="New room" onBack={goBack} />}
      footer={<Button title="Open the room" isBusy={isSubmitting} onPress={submitForm} />}
      contentClassName="gap-5 pt-2"
    >
      <RoomNameField control={control} />
      <Controller
        control={control}
        name="mode"
        render={({ field }) => <ModeField mode={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="seed"
        render={({ field }) => <SeedField seed={field.value} onChange={field.onChange} />}
      />
      <RoomCapRow />
      {isRoomOpen ? (
        <Redirect href="/room/share" />
      ) : (
        <DiscardSheet hasUnsavedInput={formState.isDirty} />
      )}
    </Screen>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner, Button, ConfirmationSheet, Text, useIsShortWindow } from "~/components/shared";
import { FormField } from "~/forms/FormField";
import { PasswordField } from "~/forms/PasswordField";
import { useLibraryLoginForm } from "~/hooks/useLibraryLoginForm";
import type { MusicAccessQuery } from "~/hooks/useMusicAccess";

import { LinkMusicIntro } from "./LinkMusicIntro";
import { LinkMusicLayout } from "./LinkMusicLayout";

const leadingFieldProps = {
  autoCapitalize: "none",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

export function LibraryServerForm({ query }: { query: MusicAccessQuery }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { form, isSubmitting, submitForm, isConsentRequested, acceptConsent, declineConsent } =
    useLibraryLoginForm(query);

  return (
    <LinkMusicLayout>
      <LinkMusicIntro message="Sign in to your Navidrome, gonic or other Subsonic server." />
      {query.access === "denied" && (
        <Banner icon="key-outline" message="Your saved login stopped working. Enter it again." />
      )}
      <View className={isShortWindow ? "gap-3" : "gap-5"}>
        <FormField
          control={form.control}
          name="address"
          label="Server address"
          placeholder="music.example.com"
          inputMode="url"
          autoComplete="url"
          onSubmitEditing={() => form.setFocus("username")}
          {...leadingFieldProps}
        />
        <FormField
          control={form.control}
          name="username"
          label="Username"
          autoComplete="username"
          onSubmitEditing={() => form.setFocus("password")}
          {...leadingFieldProps}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={submitForm}
        />
      </View>
      <View className="gap-3">
        <Button
          title="Link music"
          icon="musical-notes"
          isBusy={isSubmitting}
          onPress={submitForm}
        />
        <Text variant="caption" tone="muted" className="text-center">
          Your login is stored only on this phone.
        </Text>
      </View>
      <ConfirmationSheet
        isVisible={isConsentRequested}
        title="Link without encryption?"
        message="This server doesn't use HTTPS, so others on the network could read your login. Continue only on a network you trust."
        confirmTitle="Link anyway"
        onConfirm={acceptConsent}
        onClose={declineConsent}
      />
    </LinkMusicLayout>
  );
}

import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { Wordmark } from "~/components/app/Wordmark";
import { Button, Screen, Text, useIsShortWindow } from "~/components/shared";
import { CoverCollage } from "~/components/illustrations/CoverCollage";
import { useSession } from "~/providers/SessionProvider";

export default function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  const isSessionExpired = useSession((state) => state.status === "expired");
  useEffect(() => {
    if (isSessionExpired) router.navigate("/sign-in");
  }, [isSessionExpired, router]);

  return (
    <Screen
      hasTint
      header={<Wordmark />}
      contentClassName={isShortWindow ? "gap-2" : "gap-3"}
      footer={
        <>
          <Button title="Sign in" onPress={() => router.navigate("/sign-in")} />
          <Button
            title="Create account"
            variant="outlined"
            onPress={() => router.navigate("/create-account")}
          />
        </>
      }
    >
      <CoverCollage />
      <Text role="heading" variant={isShortWindow ? "title" : "hero"}>
        Let the room{"\n"}pick the music.
      </Text>
      <Text
        tone="muted"
        variant={isShortWindow ? "detail" : "body"}
        className={isShortWindow ? "" : "mb-6"}
      >
        Guests scan, request and vote from any browser. You keep the skip button.
      </Text>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from "react";

import { Wordmark } from "~/components/app/Wordmark";
import { Button, Screen, useIsShortWindow } from "~/components/shared";
import { useSignOut } from "~/hooks/useSignOut";

interface LinkMusicLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function LinkMusicLayout({ footer, children }: LinkMusicLayoutProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const signOut = useSignOut();
  const signOutButton = (
    <Button
      title="Sign out"
      variant="tonal"
      isCompact
      isBusy={signOut.isPending}
      onPress={() => signOut.mutate()}
    />
  );
  return (
    <Screen
      hasTint
      header={<Wordmark trailing={signOutButton} />}
      footer={footer}
      contentClassName={isShortWindow ? "gap-3" : "gap-6 pt-4"}
    >
      {children}
    </Screen>
  );
}

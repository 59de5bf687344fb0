import { useIsFocused } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { Screen } from "~/components/shared";

import { ExpiryBanner, OfflineBanner } from "./RoomBanners";

/** A `Screen` in a room, with the room's banners under `header`. It assumes a tab bar below. */
export function RoomScreen({ header, ...props }: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen
      hasBottomInset={false}
      header={
        <>
          {header}
          <FocusedBanners />
        </>
      }
      {...props}
    />
  );
}

// Hidden tabs stay mounted, and each of their banners would be announced.
function FocusedBanners(): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <>
      <OfflineBanner />
      <ExpiryBanner />
    </>
  );
}

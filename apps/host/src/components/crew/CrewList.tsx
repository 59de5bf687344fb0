import type { Guest } from "@aux-populi/api";
import { getActiveGuests } from "@aux-populi/room-client";
import { sizes } from "@aux-populi/theme";
import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { passRoomCap } from "~/components/pass/passTerms";
import { Button, CardRow, EmptyState, SkeletonRows, useIsShortWindow } from "~/components/shared";
import { useIsConnecting } from "~/hooks/room/useConnection";
import { useAccount } from "~/hooks/useAccount";
import { useRoomState } from "~/room/roomHooks";

import { GuestRow } from "./GuestRow";

const contentStyle = { paddingHorizontal: sizes.gutter, paddingBottom: 16 };

export function CrewList({ onKick }: { onKick: (guest: Guest) => void }): ReactElement {
  const guests = useRoomState(getActiveGuests);
  return (
    <FlashList
      data={guests}
      keyExtractor={(guest) => guest.id}
      renderItem={({ item }) => <GuestRow guest={item} onKick={onKick} />}
      ListEmptyComponent={EmptyCrew}
      ListFooterComponent={PassUpsell}
      contentContainerStyle={contentStyle}
      indicatorStyle="white"
    />
  );
}

function EmptyCrew(): ReactElement {
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  if (useIsConnecting()) return <SkeletonRows rowCount={4} />;
  return (
    <View className={isShortWindow ? "" : "py-16"}>
      <EmptyState emoji="👋" title="Nobody's here yet." message="It's best with five or more.">
        <Button title="Show the QR code" onPress={() => router.navigate("/room/share")} />
      </EmptyState>
    </View>
  );
}

function PassUpsell(): ReactElement | null {
  const router = useRouter();
  const { data: account } = useAccount();
  if (useIsConnecting() || !account || account.passActive) return null;
  return (
    <View className="pt-3">
      <CardRow
        emoji="🎟️"
        title="Expecting a bigger crowd?"
        subtitle={`Party Pass fits ${passRoomCap} next time.`}
        onPress={() => router.push("/party-pass")}
      />
    </View>
  );
}

import type { Guest } from "@aux-populi/api";
import { formatCount, formatStreak } from "@aux-populi/room-client";
import { format } from "date-fns";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "~/components/room/Avatar";
import { Button, Chip, Text } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useRoomState } from "~/room/roomHooks";

interface GuestRowProps {
  guest: Guest;
  onKick: (guest: Guest) => void;
}

export const GuestRow = memo(function GuestRow({ guest, onKick }: GuestRowProps): ReactElement {
  const isOnline = useIsOnline();
  const isExcluded = useRoomState(({ room }) => room.excludedGuestId === guest.id);

  return (
    <View testID="guest-row" className="flex-row items-center gap-3 py-2">
      <Avatar guest={guest} size={44} />
      <View accessible className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text testID="guest-name" isBold numberOfLines={1} className="shrink">
            {guest.name}
          </Text>
          {guest.streak > 0 && (
            <View className="-my-1">
              <Chip
                title={formatStreak(guest.streak)}
                accessibilityLabel={`${formatCount(guest.streak, "win")} in a row`}
              />
            </View>
          )}
        </View>
        <Text variant="caption" tone="muted">
          Joined {format(guest.joinedAt, "p")}
        </Text>
        {isExcluded && (
          <Text variant="caption" tone="secondary" isBold>
            Sits out the next battle
          </Text>
        )}
      </View>
      <Button
        title="Kick"
        accessibilityLabel={`Kick ${guest.name}`}
        variant="tonal"
        isCompact
        className="min-w-16"
        isDisabled={!isOnline}
        onPress={() => onKick(guest)}
      />
    </View>
  );
});

import type { ReactElement } from "react";

import { PassActions } from "~/components/pass/PassActions";
import { PassBenefits } from "~/components/pass/PassBenefits";
import { passRoomCap } from "~/components/pass/passTerms";
import { PassTicket } from "~/components/pass/PassTicket";
import { Banner, Header, Screen, Text, ThemeProvider, useIsShortWindow } from "~/components/shared";
import { useAccount } from "~/hooks/useAccount";
import { useGoBack } from "~/hooks/useGoBack";
import { useOpenRoomState } from "~/room/roomHooks";

export default function PartyPassScreen(): ReactElement {
  const goBack = useGoBack("/");
  const isShortWindow = useIsShortWindow();
  const isActive = useAccount().data?.passActive ?? false;
  const openRoomCap = useOpenRoomState((state) => state.room.cap);

  return (
    <ThemeProvider themeName="gold">
      <Screen
        hasTint
        header={<Header isModal onBack={goBack} />}
        footer={<PassActions onDone={goBack} />}
        contentClassName={isShortWindow ? "gap-3" : "gap-4"}
      >
        <PassTicket isActive={isActive} />
        <Text role="heading" variant={isShortWindow ? "heading" : "title"} className="mt-1">
          {isActive ? "Everyone's invited." : "Invite everyone."}
        </Text>
        {openRoomCap !== null && openRoomCap < passRoomCap && (
          <Banner
            variant="info"
            icon="people-outline"
            message={`Your open room stays at ${openRoomCap} guests. The pass applies from your next room.`}
          />
        )}
        <PassBenefits />
      </Screen>
    </ThemeProvider>
  );
}

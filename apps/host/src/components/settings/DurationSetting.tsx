import { formatMinutes } from "@aux-populi/room-client";
import { minutesToMilliseconds } from "date-fns";
import { type ReactElement, useState } from "react";

import { Sheet } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useRoomSetting } from "~/hooks/room/useRoomSetting";

import { OptionRow } from "./OptionRow";
import { LinkRow } from "./SettingRow";

interface DurationSettingProps {
  name: "maxDurationMs" | "repeatCooldownMs";
  title: string;
  description: string;
  sheetMessage: string;
  /** The choices after "Off". */
  minuteOptions: number[];
}

function formatLimit(durationMs: number): string {
  return durationMs === 0 ? "Off" : formatMinutes(durationMs);
}

export function DurationSetting({
  name,
  title,
  description,
  sheetMessage,
  minuteOptions,
}: DurationSettingProps): ReactElement {
  const [durationMs, setDurationMs] = useRoomSetting(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();

  return (
    <>
      <LinkRow
        title={title}
        description={description}
        value={formatLimit(durationMs)}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        message={sheetMessage}
        onClose={() => setIsSheetVisible(false)}
      >
        {[0, ...minuteOptions].map(minutesToMilliseconds).map((optionMs) => (
          <OptionRow
            key={optionMs}
            title={formatLimit(optionMs)}
            isSelected={optionMs === durationMs}
            onPress={() => {
              setIsSheetVisible(false);
              setDurationMs(optionMs);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

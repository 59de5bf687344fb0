import { type ReactElement, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { type Action, InlineAction } from "./InlineAction";
import { Text } from "./Text";

interface BannerProps {
  icon: IconName;
  message: string;
  variant?: "warning" | "info";
  action?: Action;
}

export function Banner({ icon, message, variant = "warning", action }: BannerProps): ReactElement {
  const isWarning = variant === "warning";
  const tone = isWarning ? "onWarning" : "text";
  // Announced once, so that a countdown in the message does not interrupt a screen reader.
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    if (isWarning) announceMessage();
  }, [isWarning]);

  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-row px-3.5 ${isWarning ? "bg-warning" : "bg-text/10"}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text role="alert" variant="detail" tone={tone} isBold className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <InlineAction {...action} tone={tone} />}
    </View>
  );
}

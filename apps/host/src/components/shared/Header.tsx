import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderProps {
  title?: string;
  /** Shows a back button. A header without one has a larger title. */
  onBack?: () => void;
  /** Draws the back button as a close button. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function Header({ title, onBack, isModal = false, trailing }: HeaderProps): ReactElement {
  return (
    <View className="min-h-target flex-row items-center gap-3">
      {onBack && (
        <IconButton
          icon={isModal ? "close" : "chevron-back"}
          accessibilityLabel={isModal ? "Close" : "Back"}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant={onBack ? "heading" : "title"} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

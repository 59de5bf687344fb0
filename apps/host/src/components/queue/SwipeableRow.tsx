import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, type IconName, Text } from "~/components/shared";

interface SwipeableRowProps {
  /** FlashList reuses a row for other tracks, which must start closed. */
  trackId: string;
  isOpen: boolean;
  isEnabled: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onRemove: (shouldBlock: boolean) => void;
  children: ReactNode;
}

export function SwipeableRow({
  trackId,
  isOpen,
  isEnabled,
  onOpenChange,
  onRemove,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [trackId]);
  useEffect(() => {
    const methods = swipeable.current;
    return isOpen ? () => methods?.close() : undefined;
  }, [isOpen]);

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
      renderRightActions={() => (
        // Screen readers use the row's accessibility actions instead.
        <View aria-hidden={!isOpen} className="flex-row">
          <SwipeAction
            title="Remove and block"
            icon="ban"
            className="bg-warning"
            isDisabled={!isOpen}
            onPress={() => onRemove(true)}
          />
          <SwipeAction
            title="Remove"
            icon="trash"
            className="bg-danger"
            isDisabled={!isOpen}
            onPress={() => onRemove(false)}
          />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

interface SwipeActionProps {
  title: string;
  icon: IconName;
  className: string;
  isDisabled: boolean;
  onPress: () => void;
}

function SwipeAction({
  title,
  icon,
  className,
  isDisabled,
  onPress,
}: SwipeActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`w-[88px] items-center justify-center px-1 active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={20} tone="onWarning" />
      <Text
        variant="caption"
        tone="onWarning"
        isBold
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {title}
      </Text>
    </Pressable>
  );
}

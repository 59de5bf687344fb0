import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon, Text } from "~/components/shared";

const rowClasses = "min-h-[56px] flex-row items-center gap-3 py-2";
const thumbTravel = 20;

interface RowLabelProps {
  title: string;
  description: string;
}

export function SettingGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="rounded-card bg-surface px-4 py-2">{children}</View>;
}

function RowLabel({ title, description }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <Text isBold>{title}</Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </View>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the control alone. */
export function SwitchRow({ isOn, isDisabled, onChange, ...label }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? thumbTravel : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label.title}
      aria-checked={isOn}
      accessibilityHint={label.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`${rowClasses} active:opacity-60 ${isDisabled ? "opacity-50" : ""}`}
    >
      <RowLabel {...label} />
      <View className={`w-[50px] rounded-full p-[3px] ${isOn ? "bg-primary" : "bg-text/25"}`}>
        <Animated.View style={[{ alignSelf: "flex-start" }, thumbStyle]}>
          <View className="size-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

interface LinkRowProps extends RowLabelProps {
  value: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function LinkRow({
  value,
  isDisabled = false,
  onPress,
  ...label
}: LinkRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label.title}: ${value}`}
      accessibilityHint={label.description}
      disabled={isDisabled}
      onPress={onPress}
      className={`${rowClasses} active:opacity-60 ${isDisabled ? "opacity-50" : ""}`}
    >
      <RowLabel {...label} />
      <View className="max-w-[45%] flex-row items-center gap-1">
        <Text
          variant="detail"
          tone="primary"
          isBold
          numberOfLines={2}
          className="shrink text-right"
        >
          {value}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
    </Pressable>
  );
}

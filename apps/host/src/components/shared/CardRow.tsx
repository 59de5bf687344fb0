import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Emoji } from "./Emoji";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface CardRowProps {
  title: string;
  subtitle?: string;
  emoji?: string;
  /** Text at the end of the row, such as "Upgrade", in place of the chevron. */
  actionTitle?: string;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function CardRow(props: CardRowProps): ReactElement {
  const { title, subtitle, emoji, isSelected, trailing, onPress } = props;
  const classes = `min-h-[68px] flex-row items-center gap-3.5 rounded-card border-2 bg-surface px-3.5 py-2.5 ${isSelected ? "border-primary" : "border-surface"}`;
  const content = (
    <>
      {emoji !== undefined && <Emoji symbol={emoji} />}
      <View className="flex-1">
        <Text isBold>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? <Accessory {...props} />}
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      className={`${classes} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}

function Accessory({ actionTitle, isSelected, onPress }: CardRowProps): ReactNode {
  if (actionTitle !== undefined) {
    return (
      <Text variant="detail" tone="primary" isBold>
        {actionTitle}
      </Text>
    );
  }
  if (isSelected) {
    return (
      <Gradient className="size-[26px] items-center justify-center rounded-full">
        <Icon name="checkmark" size={18} tone="background" />
      </Gradient>
    );
  }
  return onPress && isSelected === undefined && <Icon name="chevron-forward" size={18} />;
}

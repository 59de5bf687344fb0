import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, Text } from "~/components/shared";

interface OptionRowProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button on a sheet. */
export function OptionRow({ title, detail, isSelected, onPress }: OptionRowProps): ReactElement {
  const tone = isSelected ? "text" : "background";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-target flex-row items-center gap-3 rounded-full px-5 py-2 active:opacity-70 ${isSelected ? "bg-background" : "bg-background/10"}`}
    >
      <Text isBold tone={tone} numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone={tone}>
          {detail}
        </Text>
      )}
      {isSelected && <Icon name="checkmark" size={20} />}
    </Pressable>
  );
}

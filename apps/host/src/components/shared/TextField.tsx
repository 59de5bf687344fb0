import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { usePalette } from "./ThemeProvider";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shown under the field while there is no `errorMessage`. */
  hint?: string;
  counter?: { count: number; limit: number };
  icon?: IconName;
  /** A control at the end of the field, such as a plain `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  hint,
  counter,
  icon,
  trailing,
  onFocus,
  onBlur,
  className = "",
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-primary" : "border-surface";

  return (
    <View className={`gap-2 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row justify-between gap-3">
          <Text aria-hidden variant="label" tone="muted" className="shrink">
            {label}
          </Text>
          {counter && (
            <Text variant="caption" tone={counter.count > counter.limit ? "danger" : "muted"}>
              {counter.count} / {counter.limit}
            </Text>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-input border-2 bg-surface pl-3.5 pr-1.5 ${errorMessage ? "border-danger" : validBorderClass}`}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // No line height: iOS misaligns the text of an input that has one.
          className="min-h-[52px] min-w-0 flex-1 text-[17px] text-text"
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

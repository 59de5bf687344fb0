import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Emoji } from "./Emoji";
import { playHaptic } from "./haptics";
import { InlineAction } from "./InlineAction";
import { Text } from "./Text";

interface ToastContent {
  emoji: string;
  message: string;
  onRetry?: () => void;
}

const successDurationMs = 3000;
const errorDurationMs = 8000;
/** Clears a tab bar, or a screen's last button. */
const bottomOffset = 70;

function presentToast(content: ToastContent, visibilityTime: number): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: "message", props: content, visibilityTime });
}

export function showToast(emoji: string, message: string): void {
  presentToast({ emoji, message }, successDurationMs);
}

/** Shows `message` with a Retry button if `onRetry` is given. */
export function showErrorToast(message: string, onRetry?: () => void): void {
  playHaptic("error");
  presentToast({ emoji: "💫", message, onRetry }, errorDurationMs);
}

function ToastCard({ emoji, message, onRetry }: ToastContent): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{ marginBottom: insets.bottom }}
      className="mx-3.5 min-h-[60px] flex-row items-center gap-3 self-stretch rounded-input bg-text px-4"
    >
      <Emoji symbol={emoji} size={18} />
      <Text role="alert" variant="detail" tone="background" isBold className="flex-1 py-3">
        {message}
      </Text>
      {onRetry && (
        <InlineAction
          title="Retry"
          tone="background"
          onPress={() => {
            Toast.hide();
            onRetry();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** Mount once, as the last child of the root `ThemeProvider`. */
export function ToastHost(): ReactElement {
  // Without `type`, the library mounts its own empty toast until the first message.
  return (
    <Toast config={toastConfig} type="message" position="bottom" bottomOffset={bottomOffset} />
  );
}

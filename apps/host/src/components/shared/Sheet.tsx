import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Gradient } from "./Gradient";
import { Text } from "./Text";
import { ThemeProvider, useThemeName } from "./ThemeProvider";

interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** The title of the last button, which calls `onClose`. */
  closeTitle?: string;
  /** Also called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Buttons use the `inverse` variants. */
  children: ReactNode;
}

/** A gradient bottom sheet. It covers toasts, so close it before showing one. */
export function Sheet({
  isVisible,
  title,
  message,
  closeTitle = "Cancel",
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* A modal is mounted outside the view that holds the theme's variables. */}
      <ThemeProvider themeName={themeName}>
        {/* A collapsed view loses its children, from which the escape gesture bubbles. */}
        <View
          collapsable={false}
          className="flex-1 justify-end bg-black/60"
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <Animated.View entering={FadeInDown.duration(200)} style={{ maxHeight: "88%" }}>
            <Gradient
              className="shrink overflow-hidden rounded-t-[32px]"
              style={{ paddingBottom: insets.bottom }}
            >
              <ScrollView bounces={false} contentContainerClassName="gap-2 px-6 pb-3 pt-6">
                <Text
                  role="heading"
                  variant="heading"
                  tone="background"
                  numberOfLines={3}
                  className="text-center"
                >
                  {title}
                </Text>
                {message !== undefined && (
                  <Text variant="detail" tone="background" isBold className="text-center">
                    {message}
                  </Text>
                )}
                <View className="mt-3 gap-2">{children}</View>
                <Button title={closeTitle} variant="inverseText" onPress={onClose} />
              </ScrollView>
            </Gradient>
          </Animated.View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

interface ConfirmationSheetProps extends Omit<SheetProps, "children"> {
  confirmTitle: string;
  onConfirm: () => void;
  isBusy?: boolean;
  /** Further buttons, between the confirm and close buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  confirmTitle,
  onConfirm,
  isBusy,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Button title={confirmTitle} variant="inverse" isBusy={isBusy} onPress={onConfirm} />
      {children}
    </Sheet>
  );
}

import { applyOpacity, headerTint } from "@aux-populi/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "./ThemeProvider";

const minimumInset = 12;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  hasTint?: boolean;
  /** Set to false when `children` is a list, which then also applies the side margins. */
  isScrollable?: boolean;
  /** Set to false above a tab bar, which applies the inset itself. */
  hasBottomInset?: boolean;
  /** Classes for the scrolling content, such as `gap-4`. */
  contentClassName?: string;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  hasTint = false,
  isScrollable = true,
  hasBottomInset = true,
  contentClassName = "",
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{
        paddingBottom: hasBottomInset ? Math.max(insets.bottom, minimumInset) : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {hasTint && <HeaderTint />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingTop: Math.max(insets.top, minimumInset) }}>
          {header && <View className="gap-3 px-gutter pb-3 pt-2">{header}</View>}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              indicatorStyle="white"
              contentContainerClassName={`grow px-gutter pb-4 ${contentClassName}`}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2.5 px-gutter py-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function HeaderTint(): ReactElement {
  const { primary } = usePalette();
  return (
    <LinearGradient
      colors={[applyOpacity(primary, headerTint.opacity), applyOpacity(primary, 0)]}
      style={{ position: "absolute", top: 0, left: 0, right: 0, height: headerTint.height }}
    />
  );
}

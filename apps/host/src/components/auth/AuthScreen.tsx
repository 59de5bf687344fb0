import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Header, Logo, Screen, Text, useIsShortWindow } from "~/components/shared";

interface AuthScreenProps {
  title: string;
  message: string;
  onBack: () => void;
  /** The fields. */
  children: ReactNode;
  /** The buttons. They scroll with the fields, which leaves more room above the keyboard. */
  actions: ReactNode;
}

export function AuthScreen(props: AuthScreenProps): ReactElement {
  const { title, message, onBack, children, actions } = props;
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      header={<Header onBack={onBack} trailing={<Logo />} />}
      contentClassName={isShortWindow ? "gap-4" : "gap-7 pt-4"}
    >
      <View className="gap-2">
        <Text role="heading" variant={isShortWindow ? "heading" : "hero"}>
          {title}
        </Text>
        <Text tone="muted" variant={isShortWindow ? "detail" : "body"}>
          {message}
        </Text>
      </View>
      <View className={isShortWindow ? "gap-3" : "gap-5"}>{children}</View>
      <View className="gap-1.5">{actions}</View>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { Emoji } from "./Emoji";
import { Text } from "./Text";
import { useIsShortWindow } from "./useIsShortWindow";

interface EmptyStateProps {
  emoji: string;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ emoji, title, message, children }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      <Emoji symbol={emoji} size={isShortWindow ? 48 : 76} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-4 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  return (
    <EmptyState emoji="🔌" title={title} message={message}>
      <Button title="Retry" variant="outlined" isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}

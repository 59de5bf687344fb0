import { Component, type ReactNode } from "react";

import { Button } from "./Button";
import { MessageScreen } from "./MessageScreen";

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Catches render errors and lazy chunks that fail to load. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <MessageScreen
        emoji="💫"
        title="We skipped a beat"
        description="Something went wrong on this page. Your requests and votes are safe."
      >
        <Button onClick={() => window.location.reload()}>Retry</Button>
      </MessageScreen>
    );
  }
}

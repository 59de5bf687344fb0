import type { CloseReason } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { useLocation } from "wouter";

import { Button } from "../shared/Button";
import { MessageScreen, type MessageScreenProps } from "../shared/MessageScreen";

const endedMessage: MessageScreenProps = {
  emoji: "🌙",
  title: "The party has ended",
  description: "Thanks for the music. The queue, the votes and the crew list are erased.",
};

const messages: Partial<Record<CloseReason, MessageScreenProps>> = {
  kicked: {
    emoji: "🚪",
    title: "You were removed",
    description: "The host took you off the crew list, along with your requests and votes.",
  },
  left: {
    emoji: "👋",
    title: "You left the party",
    description: "Your requests and votes stay in the room. Come back any time.",
  },
  expired: {
    ...endedMessage,
    description: "Rooms close after 24 hours. The queue, the votes and the crew list are erased.",
  },
};

interface ClosedRoomProps {
  reason: CloseReason;
  onRejoin: () => void;
}

export function ClosedRoom({ reason, onRejoin }: ClosedRoomProps): ReactElement {
  const [, navigate] = useLocation();
  return (
    <MessageScreen {...(messages[reason] ?? endedMessage)}>
      {reason === "left" && <Button onClick={onRejoin}>Rejoin</Button>}
      <Button variant="outlined" onClick={() => navigate("/")}>
        Join another room
      </Button>
    </MessageScreen>
  );
}

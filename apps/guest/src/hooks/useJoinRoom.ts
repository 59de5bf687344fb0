import { getFailureCode, getResponseData } from "@aux-populi/api";
import { useState } from "react";

import { api } from "../api";
import type { JoinFailureCode } from "../messages/joinFailures";
import { roomCodeLength } from "../roomCode";
import { getOrCreateJoinId, getSessionToken, saveSession } from "../stores/identity";

interface JoinAction {
  isJoining: boolean;
  /** Stores the guest's session and resolves with null, or resolves with the failure's code. */
  joinRoom: (code: string, name: string) => Promise<JoinFailureCode | null>;
}

export function useJoinRoom(): JoinAction {
  const [isJoining, setIsJoining] = useState(false);

  async function joinRoom(code: string, name: string): Promise<JoinFailureCode | null> {
    if (code.length < roomCodeLength) return "code_incomplete";
    if (!name.trim()) return "name_empty";
    setIsJoining(true);
    try {
      const body = { name, joinId: getOrCreateJoinId(code), sessionToken: getSessionToken(code) };
      const session = await getResponseData(
        api.POST("/rooms/{code}/join", { params: { path: { code } }, body }),
      );
      // The typed name, since the server's copy can have a suffix that is specific to this room.
      saveSession(code, session.sessionToken, name.trim());
      return null;
    } catch (error) {
      return getFailureCode(error);
    } finally {
      setIsJoining(false);
    }
  }

  return { isJoining, joinRoom };
}

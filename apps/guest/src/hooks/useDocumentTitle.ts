import { useEffect } from "react";

export function useDocumentTitle(roomName: string | undefined): void {
  useEffect(() => {
    document.title = roomName ? `${roomName} · Aux Populi` : "Aux Populi";
  }, [roomName]);
}

import {
  type FailureCode,
  getFailureCode,
  getResponseData,
  type RoomPreview,
} from "@aux-populi/api";
import { useEffect, useState } from "react";

import { api } from "../api";
import { roomCodeLength } from "../roomCode";

interface PreviewResult {
  preview?: RoomPreview;
  failureCode?: FailureCode;
}

/** Loads the name and theme of room `code`. The result is empty until a complete code has loaded. */
export function useRoomPreview(code: string): PreviewResult {
  const [result, setResult] = useState<PreviewResult & { code?: string }>({});

  useEffect(() => {
    if (code.length < roomCodeLength) return;
    let isCurrent = true;
    getResponseData(api.GET("/rooms/{code}", { params: { path: { code } } })).then(
      (preview) => isCurrent && setResult({ code, preview }),
      (error: unknown) => isCurrent && setResult({ code, failureCode: getFailureCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [code]);

  return result.code === code ? result : {};
}

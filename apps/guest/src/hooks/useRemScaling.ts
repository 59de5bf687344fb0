import { useLayoutEffect } from "react";

/** Makes the viewport at least 80 by 45 rem, so that one layout fits 720p as well as 4K. */
export function useRemScaling(): void {
  useLayoutEffect(() => {
    document.documentElement.style.fontSize = "min(100vw / 80, 100vh / 45)";
    return () => void document.documentElement.style.removeProperty("font-size");
  }, []);
}

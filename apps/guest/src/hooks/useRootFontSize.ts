import { useLayoutEffect } from "react";

/** Sets the size of 1 rem while the caller is mounted, which scales the whole layout. */
export function useRootFontSize(fontSize: string): void {
  useLayoutEffect(() => {
    document.documentElement.style.fontSize = fontSize;
    return () => void document.documentElement.style.removeProperty("font-size");
  }, [fontSize]);
}

import type { ThemeName } from "@aux-populi/api";
import { getThemeVariables, palettes } from "@aux-populi/theme";
import { useLayoutEffect } from "react";

/** Applies `themeName` to the page and to the browser's toolbar. Undefined keeps the current theme. */
export function useDocumentTheme(themeName: ThemeName | undefined): void {
  useLayoutEffect(() => {
    if (!themeName) return;
    for (const [name, value] of Object.entries(getThemeVariables(themeName))) {
      document.documentElement.style.setProperty(name, value);
    }
    document
      .querySelector('meta[name="theme-color"]')
      ?.setAttribute("content", palettes[themeName].background);
  }, [themeName]);
}

import path from "node:path";

import type { Page, ViewportSize } from "@playwright/test";

import { screenshotDirectory } from "./paths";

export const phoneViewports: ViewportSize[] = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Saves `screenshots/<name>-<width>.png` for each viewport, then restores the page's own. */
export async function captureScreenshots(
  page: Page,
  name: string,
  viewports = phoneViewports,
): Promise<void> {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await resizePage(page, viewport);
    await page.screenshot({
      path: path.join(screenshotDirectory, `${name}-${viewport.width}.png`),
      animations: "disabled",
    });
  }
  if (originalViewport) await resizePage(page, originalViewport);
}

/** Resolves when the layout has settled, so that neither a screenshot nor a click meets it moving. */
async function resizePage(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    // The preview's safe-area insets change at the end of a CSS transition.
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    // React Native's onLayout needs a frame to measure and another to render the result.
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1)
      await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  });
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );
}

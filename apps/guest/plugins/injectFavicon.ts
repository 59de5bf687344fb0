import { defaultThemeName, logo, palettes } from "@aux-populi/theme";
import type { Plugin } from "vite";

/** Adds the logo to the page as a data URL, which saves a request. */
export function injectFavicon(): Plugin {
  const href = `data:image/svg+xml,${encodeURIComponent(renderLogo())}`;
  return {
    name: "inject-favicon",
    transformIndexHtml: () => [{ tag: "link", attrs: { rel: "icon", href }, injectTo: "head" }],
  };
}

function renderLogo(): string {
  const { background, primary, secondary } = palettes[defaultThemeName];
  const shapes = logo.figures.map(
    ({ head, body }) => renderElement("circle", head) + renderElement("rect", body),
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${logo.viewBox}" fill="${background}">`,
    `<linearGradient id="accent" y2="0.6">`,
    `<stop stop-color="${primary}"/><stop offset="1" stop-color="${secondary}"/>`,
    `</linearGradient>`,
    `<rect width="100%" height="100%" rx="${logo.cornerRadius}" fill="url(#accent)"/>`,
    ...shapes,
    `</svg>`,
  ].join("");
}

function renderElement(tagName: string, attributes: Record<string, number>): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tagName} ${pairs.join(" ")}/>`;
}

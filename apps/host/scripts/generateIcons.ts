import { writeFileSync } from "node:fs";
import path from "node:path";

import { defaultThemeName, logo, palettes } from "@aux-populi/theme";
import { Resvg } from "@resvg/resvg-js";

const palette = palettes[defaultThemeName];

/** Keeps the figures inside the central 66 of 108 dp, which no Android launcher masks. */
const adaptiveIconScale = 0.62;

function formatElement(name: string, attributes: Record<string, number>): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(" ")}/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="gradient" x1="0" y1="0.2" x2="1" y2="0.8">
      <stop stop-color="${palette.primary}"/><stop offset="1" stop-color="${palette.secondary}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)"/>`;
}

function drawFigures(scale: number): string {
  const shapes = logo.figures.map(
    ({ head, body }) => formatElement("circle", head) + formatElement("rect", body),
  );
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  return `<g fill="${palette.background}" transform="${transform}">${shapes.join("")}</g>`;
}

function writeIcon(fileName: string, width: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${logo.viewBox}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: width } }).render();
  writeFileSync(path.join(__dirname, "../assets", fileName), image.asPng());
}

writeIcon("icon.png", 1024, drawBackground(0) + drawFigures(0.92));
writeIcon("adaptive-icon-background.png", 432, drawBackground(0));
writeIcon("adaptive-icon-foreground.png", 432, drawFigures(adaptiveIconScale));
writeIcon("splash-icon.png", 512, drawBackground(logo.cornerRadius) + drawFigures(1));

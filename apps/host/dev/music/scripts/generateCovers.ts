// Draws covers/<design>-<palette>.webp for every artworkId in songs.json. It needs ffmpeg.
import { execFileSync } from "node:child_process";
import path from "node:path";

import songs from "../songs.json";
import { coverDesigns, coverPalettes } from "./coverDesigns";

const coverSizePx = 720;
const outputDirectory = path.join(__dirname, "../covers");

function drawCover(artworkId: string): string {
  const [designName = "", paletteName = ""] = artworkId.split("-");
  const drawDesign = coverDesigns[designName];
  const palette = coverPalettes[paletteName];
  if (!drawDesign || !palette) {
    throw new Error(`draw cover: artworkId=${artworkId} is not <design>-<palette>`);
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${coverSizePx}" height="${coverSizePx}">
    <rect width="100" height="100" fill="${palette.background}"/>${drawDesign(palette)}
  </svg>`;
}

for (const artworkId of new Set(songs.flatMap((song) => song.artworkId ?? []))) {
  const outputPath = path.join(outputDirectory, `${artworkId}.webp`);
  const options = "-v error -y -f svg_pipe -frame_size 100000 -i - -quality 80".split(" ");
  execFileSync("ffmpeg", [...options, outputPath], { input: drawCover(artworkId) });
}

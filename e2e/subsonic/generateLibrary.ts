import { execFile } from "node:child_process";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

const runProgram = promisify(execFile);

export const generatedSongDurationSeconds = 8;

/** Tagged like the fake's songs of the same titles, so that one contract suite fits both. */
const songFiles = [
  { file: "tide/deja.mp3", title: "Déjà Vu Avenue", artist: "Isla Nova" },
  { file: "tide/slow.flac", title: "Slow Wave Summer", artist: "Isla Nova" },
  { file: "physics/neighbors.m4a", title: "Don’t Tell the Neighbors", artist: "Paper Tigresses" },
  { file: "physics/kitchen.ogg", title: "Kitchen Disco", artist: "Paper Tigresses" },
  { file: "planets/orbit.mp3", title: "Orbit Me", artist: "Juno Park" },
  { file: "planets/corrupt.mp3", title: "Satellite Crush", artist: "Juno Park" },
  { file: "bus/soda.mp3", title: "東京ソーダ水", artist: "ネオン金魚" },
  { file: "tapes/demo.mp3", title: "Untitled Demo", artist: "Garage Sale" },
  { file: "tapes/untagged.mp3", title: "", artist: "" },
];

const coverColors = { tide: "blue", physics: "red", planets: "green", bus: "yellow" };

/** The file that `SupysonicServer` overwrites after its scan. */
export const corruptSongFile = "planets/corrupt.mp3";

/** Writes sine tones in four formats, with one subdirectory for each album. */
export async function generateLibrary(directory: string): Promise<void> {
  const songJobs = songFiles.map(({ file, title, artist }, index) => {
    const tags = { title, artist, album: title && path.dirname(file) };
    return runFfmpeg(
      `sine=frequency=${220 + index * 40}:duration=${generatedSongDurationSeconds}`,
      Object.entries(tags).flatMap(([name, value]) => ["-metadata", `${name}=${value}`]),
      path.join(directory, file),
    );
  });
  const coverJobs = Object.entries(coverColors).map(([album, color]) =>
    runFfmpeg(
      `color=${color}:size=800x800`,
      ["-frames:v", "1"],
      path.join(directory, album, "cover.jpg"),
    ),
  );
  await Promise.all([...songJobs, ...coverJobs]);
}

async function runFfmpeg(source: string, options: string[], outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await runProgram("ffmpeg", ["-v", "error", "-f", "lavfi", "-i", source, ...options, outputPath]);
}

import { readFileSync } from "node:fs";
import path from "node:path";

import type { Song } from "@aux-populi/api";

import { hostDirectory } from "./paths";

const musicDirectory = path.join(hostDirectory, "dev/music");
const entries = JSON.parse(
  readFileSync(path.join(musicDirectory, "songs.json"), "utf8"),
) as (Song & { album: string })[];

/** The songs of the fake music service. */
export const catalog: Song[] = entries.map(({ album, ...song }) => song);

/** Returns the first song with this title or catalog id. */
export function getSong(titleOrCatalogId: string): Song {
  const song = catalog.find(({ title, catalogId }) =>
    [title, catalogId].includes(titleOrCatalogId),
  );
  if (!song) throw new Error(`get song: no title or catalogId "${titleOrCatalogId}"`);
  return song;
}

/** Returns `songCount` songs with distinct ids and titles, starting with the catalog. */
export function generateSongs(songCount: number): Song[] {
  return Array.from({ length: songCount }, (_, index) => {
    const song = catalog[index % catalog.length]!;
    const take = Math.floor(index / catalog.length) + 1;
    return take === 1
      ? song
      : { ...song, catalogId: `${song.catalogId}-${take}`, title: `${song.title} (Take ${take})` };
  });
}

export function readCover(artworkId: string): Blob {
  return new Blob([readFileSync(path.join(musicDirectory, "covers", `${artworkId}.webp`))], {
    type: "image/webp",
  });
}

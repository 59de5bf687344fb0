/** Where the fake finds the image of an `artworkId`. */
export interface FakeCovers {
  getCoverUrl(artworkId: string): string;
  readCover(artworkId: string): Promise<Blob>;
}

const singlePixelPng =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

/** For tests, which run without the bundler that serves the files in `covers/`. */
export const singlePixelCovers: FakeCovers = {
  getCoverUrl: (artworkId) => `data:image/png;base64,${singlePixelPng}#${artworkId}`,
  readCover() {
    const bytes = Uint8Array.from(atob(singlePixelPng), (character) => character.charCodeAt(0));
    return Promise.resolve(new Blob([bytes], { type: "image/png" }));
  },
};

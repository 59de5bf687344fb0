import { maxSearchResultCount } from "../MusicService";
import { SongIndex } from "./SongIndex";

function searchTitles(songs, term) {
  const index = new SongIndex();
  index.addSongs(
    songs.map((song, songIndex) => ({ catalogId: `${songIndex}`, artist: "", album: "", ...song })),
  );
  return index.searchSongs(term).map((song) => song.title);
}

it.each([
  ["deja", "Déjà Vu"],
  ["déjà", "Deja Vu"],
  ["dont", "Don’t Stop"],
  ["don’t", "Don't Stop"],
  ["grosse strasse", "Große Straße"],
  ["soren", "Søren"],
  ["istanbul", "İstanbul"],
  ["salt and pepper", "Salt & Pepper"],
  ["ac dc", "AC/DC"],
  ["ＯＲＢＩＴ", "Orbit Me"],
  ["orbit m", "Orbit Me"],
  ["orbt", "Orbit Me"],
  ["ダンス", "真夜中のダンスフロア"],
  ["ﾀﾞﾝｽ", "真夜中のダンスフロア"],
  ["옥상", "옥상 위의 춤"],
  ["رقصة", "رَقْصَة الليل"],
  ["ночь", "Белая Ночь"],
])("matches %p to %p", (term, title) => {
  expect(searchTitles([{ title }, { title: "Unrelated" }], term)).toEqual([title]);
});

it("requires every word of the term", () => {
  const songs = [{ title: "Orbit Me", artist: "Juno" }, { title: "Orbit You" }];
  expect(searchTitles(songs, "juno orbit")).toEqual(["Orbit Me"]);
});

it("ranks a title match above an album match", () => {
  const songs = [
    { title: "Intro", album: "Limelight" },
    { title: "Limelight", album: "Laundry" },
  ];
  expect(searchTitles(songs, "limelight")).toEqual(["Limelight", "Intro"]);
});

it("leaves out near misses when there is an exact match", () => {
  expect(searchTitles([{ title: "Love" }, { title: "Live" }], "love")).toEqual(["Love"]);
});

it("limits the number of results", () => {
  const songs = Array.from({ length: 100 }, () => ({ title: "Love" }));
  expect(searchTitles(songs, "love")).toHaveLength(maxSearchResultCount);
});

it("finds a whole word behind thousands of songs that share its prefix", () => {
  const songs = [...Array.from({ length: 3000 }, () => ({ title: "Gold" })), { title: "Go" }];
  expect(searchTitles(songs, "go")[0]).toBe("Go");
});

it("finds a one-word title behind thousands of titles that contain the word", () => {
  const songs = [
    ...Array.from({ length: 3000 }, () => ({ title: "Love Song" })),
    { title: "Love" },
  ];
  expect(searchTitles(songs, "love")[0]).toBe("Love");
});

import { getBaseUrlCandidates, isLocalUrl } from "./libraryAddress";

describe("getBaseUrlCandidates", () => {
  it.each([
    ["music.test", ["https://music.test", "http://music.test"]],
    [" Music.Test:4533/ ", ["https://music.test:4533", "http://music.test:4533"]],
    ["HTTP://192.168.1.20:4533", ["http://192.168.1.20:4533"]],
    ["https://home.test/navidrome//", ["https://home.test/navidrome"]],
    ["https://music.test/app/#/album/all", ["https://music.test", "https://music.test/app"]],
    ["https://music.test/rest", ["https://music.test", "https://music.test/rest"]],
    ["https://maya:secret@music.test/?page=2", ["https://music.test"]],
  ])("reads %p", (address, expected) => {
    expect(getBaseUrlCandidates(address)).toEqual(expected);
  });

  it.each(["", "my music server", "ftp://music.test", "https://", "music.test:port"])(
    "rejects %p",
    (address) => {
      const expectedError = expect.objectContaining({ code: "invalid_address" });
      expect(() => getBaseUrlCandidates(address)).toThrow(expectedError);
    },
  );
});

describe("isLocalUrl", () => {
  it.each(["192.168.1.20:4533", "10.0.0.2", "172.31.0.1", "nas.local", "nas", "[fd00::1]"])(
    "accepts %s",
    (host) => expect(isLocalUrl(`http://${host}`)).toBe(true),
  );

  it.each(["music.test", "172.32.0.1", "10.0.0.2.music.test", "[2001:db8::1]"])(
    "rejects %s",
    (host) => expect(isLocalUrl(`http://${host}`)).toBe(false),
  );
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { extendTrack, gapsOf, lastPosition, NO_TRACK } from "./followedTrack";
import { readFollowLink, writeFollowLink } from "./followLink";
import { confirmedFixes } from "./liveHold";

const at = (sec, fields = {}) => ({
  t: sec * 1000,
  lat: 46,
  lon: 8,
  alt: null,
  mediaUrl: null,
  ...fields,
});

describe("a followed track", () => {
  it("breaks at silences, and keeps pins out of the line", () => {
    const pin = at(1, { mediaUrl: "/live/a/media/b.jpg" });
    const track = extendTrack(NO_TRACK, [at(0), at(60), at(121), pin]);
    expect(gapsOf(track)).toEqual([[at(60), at(121)]]);
    expect([lastPosition(track), track.pins]).toEqual([at(121), [pin]]);
  });

  it("is the same however its points are paged", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(500)), fc.nat(10), (seconds, cut) => {
        const points = seconds.sort((a, b) => a - b).map((sec) => at(sec));
        const paged = extendTrack(extendTrack(NO_TRACK, points.slice(0, cut)), points.slice(cut));
        expect(paged).toEqual(extendTrack(NO_TRACK, points));
      }),
    );
  });
});

describe("a follow link", () => {
  it("is found in a pasted message", () => {
    const link = { server: "https://club.example/glider", token: "a-B_9" };
    expect(readFollowLink(`Follow me:\r\n<${writeFollowLink(link)}>.`)).toEqual(link);
  });

  it("gives a link that reads back as itself, or nothing, once a valid one is damaged", () => {
    const valid = writeFollowLink({ server: "https://club.example:8787/glider", token: "a-B_9" });
    fc.assert(
      fc.property(fc.nat(valid.length), fc.nat(3), fc.string(), (at, cut, added) => {
        const link = readFollowLink(valid.slice(0, at) + added + valid.slice(at + cut));
        if (link) expect(readFollowLink(writeFollowLink(link))?.token).toBe(link.token);
      }),
    );
  });

  it("gives a web address or nothing, whatever is pasted", () => {
    const parts = fc.oneof(
      fc.string(),
      fc.constantFrom("https://", "javascript:", "/app/follow/", "x"),
    );
    fc.assert(
      fc.property(fc.array(parts), (text) => {
        const link = readFollowLink(text.join(""));
        expect(link === null || /^https?:\/\/\S+$/i.test(link.server)).toBe(true);
      }),
    );
  });
});

it("confirms a jump that the track goes on from, and no glitch", () => {
  const jump = at(1, { lat: 47 });
  expect(confirmedFixes([jump], at(0), at(2, { lat: 47.0001 }))).toEqual([jump]);
  expect(confirmedFixes([jump], at(0), at(2, { lat: 46.0001 }))).toEqual([]);
});

import { expect, test } from "vitest";

import { asAppLink } from "./taskLinks";

test.each(['XCTSK:{"t":[]}', "xctskz:eJ+/=", "content://files/day.xctsk"])(
  "%s reaches the import screen unchanged",
  (opened) => {
    const link = new URL(asAppLink(opened));
    expect([link.pathname, link.searchParams.get("text")]).toEqual(["/task-import", opened]);
  },
);

test("the app's own links pass", () => {
  expect(asAppLink("glider://app/flights")).toBe("glider://app/flights");
});

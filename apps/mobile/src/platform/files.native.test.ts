import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "./files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("sharing offers the content as a file in the cache, whatever its name holds", async () => {
  await files.share({ name: "../my flight.igc", mimeType: "text/plain", content: "AXXX" });

  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(shared.uri).toBe(new File(Paths.cache, "__my_flight.igc").uri);
  expect(await shared.text()).toBe("AXXX");
});

test("a picked file tells its size before it is read", async () => {
  const file = new File(Paths.cache, "picked.igc");
  file.write("AXXX");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "picked.igc", uri: file.uri }] });

  const [picked] = await files.pick();
  expect(picked.sizeBytes).toBe(4);
  expect([...(await picked.read())]).toEqual([65, 88, 88, 88]);
});

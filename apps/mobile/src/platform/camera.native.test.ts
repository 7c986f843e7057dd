import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import picker from "expo-image-picker/src/ExponentImagePicker";

import { capture } from "./camera";
import { mediaFiles } from "./mediaFiles";

// `picker` is the native module, so that the library's own checks of our options run.
const taking = (asset) => picker.launchCameraAsync.mockResolvedValue({ assets: asset && [asset] });

const image = {
  saveAsync: jest.fn(async () => ({ uri: "file:///small.jpg" })),
  release: jest.fn(),
};
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync = async () => ({ granted: true });
  picker.launchCameraAsync = jest.fn();
  ImageManipulator.manipulate = jest.fn(() => context);
});

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])("redraws a photo of %i by %i, and never enlarges one", async (width, height, resizes) => {
  taking({ uri: "file:///taken.jpg", width, height });
  expect(await capture("photo")).toEqual({ uri: "file:///small.jpg" });
  expect(picker.launchCameraAsync.mock.lastCall[0].mediaTypes).toEqual(["images"]);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///taken.jpg");
  expect(context.resize.mock.calls).toEqual(resizes);
  expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 1]);
});

it("takes a clip of ten seconds at most, as it is", async () => {
  taking({ uri: "file:///taken.mp4" });
  expect(await capture("clip")).toEqual({ uri: "file:///taken.mp4" });
  expect(picker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ["videos"],
    videoMaxDuration: 10,
  });
});

it("tells a cancelled picture from a denied camera", async () => {
  taking(null);
  expect(await capture("photo")).toBe("cancelled");
  picker.requestCameraPermissionsAsync = async () => ({ granted: false });
  expect(await capture("photo")).toBe("denied");
  expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

it("moves a file out of the cache, sends it as it is, and forgets it once discarded", async () => {
  const taken = new File("file:///cache/photo.jpg");
  taken.create({ intermediates: true });
  taken.write("jpeg");
  expect(await mediaFiles.keep("one", taken.uri)).toBe(4);
  expect(new File("file:///cache/photo.jpg").exists).toBe(false);

  const reply = { status: 200, body: "{}" };
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue(reply);
  const headers = { Authorization: "Bearer secret" };
  expect(await mediaFiles.send("one", "http://127.0.0.1:1/a", headers)).toBe(reply);
  expect(upload).toHaveBeenCalledWith("http://127.0.0.1:1/a", { httpMethod: "PUT", headers });
  expect(upload.mock.contexts[0].uri).toContain("media-one");

  await mediaFiles.discard("one");
  expect(await mediaFiles.send("one", "http://127.0.0.1:1/a", headers)).toBeNull();
});

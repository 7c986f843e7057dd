import { writeFileSync } from "node:fs";

import QRCode from "qrcode";

const SIDE = 480;

/** Writes a one-frame video of a QR code, and gives the flags that make it Chromium's camera. */
export function cameraShowing(text: string, file: string): string[] {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(SIDE / (modules.size + 8));
  const margin = (SIDE - scale * modules.size) >> 1;
  const moduleAt = (pixel: number) => Math.floor((pixel - margin) / scale);
  const luma = Uint8Array.from({ length: SIDE * SIDE }, (_, at) => {
    const place = [moduleAt(Math.floor(at / SIDE)), moduleAt(at % SIDE)] as const;
    return place.every((each) => each >= 0 && each < modules.size) && modules.get(...place)
      ? 16
      : 235;
  });
  const header = `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]),
  );
  return [
    "--use-fake-ui-for-media-stream",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${file}`,
  ];
}

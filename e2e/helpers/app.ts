import type { Page } from "@playwright/test";

/** Opens a fresh install and accepts the defaults. */
export async function openApp(page: Page, url = "/"): Promise<void> {
  await page.goto(url);
  await press(page, "onboarding.skip");
  await page.getByTestId("tab.fly").waitFor();
}

/** Presses each element in turn. Screens below the top one stay in the page, hidden. */
export async function press(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    await page.getByTestId(testId).filter({ visible: true }).first().click();
  }
}

type File = { name: string; mimeType: string; buffer: Buffer };

/** Presses a button that opens the file picker, and picks. */
export async function pickFiles(
  page: Page,
  testId: string,
  files: string[] | File[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, testId)]);
  await chooser.setFiles(files);
}

/** Presses a button that shares a file, and gives what the browser downloads. */
export async function download(
  page: Page,
  testId: string,
): Promise<{ name: string; bytes: Buffer }> {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, testId)]);
  const chunks = await (await file.createReadStream()).toArray();
  return { name: file.suggestedFilename(), bytes: Buffer.concat(chunks) };
}

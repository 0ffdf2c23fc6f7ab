import { expect, type Page } from '@playwright/test';

const MIN_FRAME_COUNT = 5;

/** Waits until the page decodes new frames of the other participant's video. */
export async function expectDecodedFrames(page: Page): Promise<void> {
  const video = page.getByLabel('Remote video', { exact: true });
  await expect(video).toBeVisible();
  const getFrameCount = () =>
    video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await getFrameCount();
  await expect.poll(getFrameCount).toBeGreaterThan(initialFrameCount + MIN_FRAME_COUNT);
}

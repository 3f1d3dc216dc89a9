import type {Page} from '@playwright/test';

import {createMember, createPost} from '../support/api';
import {chooseFiles, getButton, pressDialogButton, signInAs, VIDEO_PATH} from '../support/app';
import {expect, test} from '../support/test';

const TRANSCODING_TIMEOUT_MS = 45_000;

test.use({permissions: ['camera', 'microphone']});

async function openComposer(page: Page, hobby: string) {
  const author = await createMember(hobby);
  await signInAs(page, author, `/compose?hobbyId=${author.account.hobbies[0].id}`);
}

async function openFeedWithVideos(page: Page, hobby: string, videoCount: number) {
  const author = await createMember(hobby);
  for (let index = 0; index < videoCount; index += 1) {
    await createPost(author, `Video ${index}`, [VIDEO_PATH]);
  }
  await signInAs(page, author);
  await expectPlayback(page);
}

async function expectPlayback(page: Page) {
  const getPlaybackTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlaybackTime, {timeout: TRANSCODING_TIMEOUT_MS}).toBeGreaterThan(0);
}

test('a chosen video is published and plays in the feed', async ({page}) => {
  await openComposer(page, 'Filmmaking');
  await getButton(page, 'Add a video').click();
  await chooseFiles(getButton(page, 'Choose a video'), VIDEO_PATH);

  await getButton(page, 'Post').click();

  await expectPlayback(page);
});

test('a recorded video is published', async ({page}) => {
  await openComposer(page, 'Animation');
  await getButton(page, 'Add a video').click();
  await pressDialogButton(page, 'Record a video');

  await getButton(page, 'Start recording').click();
  await expect(page.getByText(/2:5[0-8] left/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Post').click();

  await expectPlayback(page);
});

test('a photo from the camera joins the draft', async ({page}) => {
  await openComposer(page, 'Photography');

  await getButton(page, 'Open camera').click();
  await getButton(page, 'Take photo').click();

  await expect(page.getByText('1 of 10 photos')).toBeVisible();
});

test('unmuting carries over to the next video', async ({page}) => {
  await openFeedWithVideos(page, 'Dance', 2);
  const firstUrl = await page.locator('video').getAttribute('src');
  await getButton(page, 'Turn sound on').click();

  await page.mouse.wheel(0, 900);

  await expect(page.locator('video')).not.toHaveAttribute('src', firstUrl);
  await expect(page.locator('video')).toHaveJSProperty('muted', false);
});

test('leaving the screen stops the video', async ({page}) => {
  await openFeedWithVideos(page, 'Theatre', 1);

  await getButton(page, 'Search').click();

  await expect(page.locator('video')).toHaveCount(0);
});

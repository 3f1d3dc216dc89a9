import {randomUUID} from 'node:crypto';

import {act, screen, waitFor} from '@testing-library/react-native';

import {apiMock, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildProductCard, buildWallet} from '../../../__tests__/support/commerceBuilders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

function buildLesson(title: string, overrides = {}) {
  return {
    id: randomUUID(),
    title,
    isPreview: false,
    byteSize: 1000,
    durationSec: 300,
    positionSec: 0,
    isCompleted: false,
    pendingStatus: null,
    pendingFailureCode: null,
    ...overrides,
  };
}

const COURSE = buildProductCard({type: 'course', priceMinor: 100, currency: 'TOKEN', stock: null});
const LESSONS = [
  buildLesson('Wedging', {isCompleted: true}),
  buildLesson('Centring', {positionSec: 42}),
  buildLesson('Trimming'),
];

let services;

async function renderCourse(hasAccess: boolean) {
  apiMock.onGet('/tokens/wallet').reply(200, buildWallet(50));
  apiMock.onGet(`/products/${COURSE.id}/contents`).reply(200, {
    product: COURSE,
    contents: LESSONS,
    hasAccess,
    hasBuyers: false,
    orderId: null,
    isReviewed: false,
    lastPlayedId: LESSONS[1].id,
  });
  apiMock.onPut(/progress$/).reply(204);
  for (const {id, title} of LESSONS) {
    apiMock.onGet(`/contents/${id}/url`).reply(200, {url: title});
  }
  services = await renderApp(`library/${COURSE.id}`);
}

function getPlayerProps() {
  return services.LessonPlayer.mock.lastCall[0];
}

async function continueCourse() {
  await renderCourse(true);
  await pressButton('Continue');
  await waitFor(() => expect(services.LessonPlayer).toHaveBeenCalled());
}

it('continues the interrupted lesson at its position', async () => {
  await continueCourse();

  expect(getPlayerProps()).toMatchObject({uri: 'Centring', startSeconds: 42});
});

it('saves the position when the member leaves', async () => {
  await continueCourse();
  await act(async () => getPlayerProps().onProgress(57.8));

  await pressButton('Back');

  await waitFor(() =>
    expect(listRequestBodies(`/contents/${LESSONS[1].id}/progress`)).toEqual([
      {positionSec: 57, isCompleted: false},
    ]),
  );
});

it('plays the next lesson when one ends', async () => {
  await continueCourse();

  await act(async () => getPlayerProps().onEnd());

  await waitFor(() => expect(getPlayerProps().uri).toBe('Trimming'));
});

it('requests a new URL when playback is retried', async () => {
  await continueCourse();
  apiMock.onGet(`/contents/${LESSONS[1].id}/url`).reply(200, {url: 'Renewed'});
  await act(async () => getPlayerProps().onError());

  await pressButton('Retry');

  await waitFor(() => expect(getPlayerProps().uri).toBe('Renewed'));
});

it('offers the Wallet for a locked lesson if the balance is too low', async () => {
  await renderCourse(false);

  await pressButton(/Trimming/);

  expect(await screen.findByRole('button', {name: 'Open wallet'})).toBeOnTheScreen();
});

import {screen, userEvent} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildPage, buildPost} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

const POST = buildPost();
const COMMENTS_PATH = `/posts/${POST.id}/comments`;

async function sendCommentWithoutConnection() {
  apiMock.onGet(`/posts/${POST.id}`).reply(200, POST);
  apiMock.onGet(COMMENTS_PATH).reply(200, buildPage([]));
  apiMock.onPost(COMMENTS_PATH).networkError();
  await renderApp(`posts/${POST.id}`);
  await userEvent.paste(await screen.findByLabelText('Your comment'), 'Lovely glaze');
  await pressButton('Send');
  await screen.findByText(/Check your connection/);
}

it('keeps the text of a comment that fails to send', async () => {
  await sendCommentWithoutConnection();

  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Lovely glaze');
});

it('retries a comment with the same idempotency key', async () => {
  await sendCommentWithoutConnection();

  await pressButton('Send');

  const [firstBody, secondBody] = listRequestBodies(COMMENTS_PATH);
  expect(firstBody.idempotencyKey).toEqual(expect.any(String));
  expect(secondBody).toEqual(firstBody);
});

it('explains a removed post', async () => {
  apiMock.onGet(`/posts/${POST.id}`).reply(404, buildErrorBody('not_found'));

  await renderApp(`posts/${POST.id}`);

  expect(await screen.findByText(/has been removed/)).toBeOnTheScreen();
});

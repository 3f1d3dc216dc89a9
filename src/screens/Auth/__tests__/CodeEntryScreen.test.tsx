import {randomUUID} from 'node:crypto';

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {apiMock, buildErrorBody} from '../../../__tests__/support/apiMock';
import {buildAccount} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

async function submitCode() {
  apiMock.onPost('/auth/code').reply(200, {challengeId: randomUUID()});
  const services = await renderApp('', null);
  fireEvent.changeText(screen.getByLabelText('Email address'), 'alex@example.com');
  await pressButton('Email me a sign-in code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
  return services;
}

it('keeps the token in secure storage', async () => {
  apiMock.onPost('/auth/verify').reply(200, {token: 'new-token', account: buildAccount()});

  const {secureStorage} = await submitCode();

  await waitFor(() =>
    expect(secureStorage.setItem).toHaveBeenCalledWith(
      'session',
      expect.stringContaining('new-token'),
    ),
  );
});

it('clears an incorrect code for the next attempt', async () => {
  apiMock.onPost('/auth/verify').reply(422, buildErrorBody('code_incorrect'));

  await submitCode();

  await screen.findByRole('alert', {name: /That code isn’t right/});
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a network failure', async () => {
  apiMock.onPost('/auth/verify').networkError();

  await submitCode();

  await screen.findByRole('alert', {name: /Check your connection/});
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

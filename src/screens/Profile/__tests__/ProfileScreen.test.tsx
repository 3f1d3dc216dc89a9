import {screen} from '@testing-library/react-native';

import {apiMock} from '../../../__tests__/support/apiMock';
import {buildAccount} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

it('leads to Settings although the own profile cannot be loaded', async () => {
  const account = buildAccount();
  apiMock.onGet(`/users/${account.id}`).reply(500);
  await renderApp(`users/${account.id}`, account);

  await pressButton(/Settings/);

  expect(await screen.findByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});

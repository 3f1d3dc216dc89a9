import {render, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {AccountResponse} from '../../api/generated';
import {AppProviders} from '../../context/AppProviders';
import {RootNavigator} from '../../navigation/RootNavigator';
import {restoreRevocations} from '../../stores/revocationStore';
import {clearSession, restoreSession, startSession} from '../../stores/sessionStore';
import {apiMock} from './apiMock';
import {buildAccount} from './builders';
import {createFakeServices} from './fakeServices';

/** Opens the deep link `path` as `account`, or signed out if it is null. Returns the fake services. */
export async function renderApp(
  path = '',
  account: AccountResponse | null = buildAccount(),
  services = createFakeServices(),
) {
  await restoreSession(services.secureStorage);
  await restoreRevocations(services.secureStorage);
  if (account) {
    apiMock.onGet('/me').reply(200, account);
    startSession({token: 'test-token', userId: account.id});
  } else {
    clearSession();
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `bobbin://${path}` : null);

  render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return services;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

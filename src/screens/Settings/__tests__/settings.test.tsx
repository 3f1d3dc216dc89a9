import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import i18next from 'i18next';
import {I18nManager} from 'react-native';

import {apiMock, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildAccount} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

afterEach(() => act(() => i18next.changeLanguage('en')));

async function chooseLanguage(name: string) {
  const services = await renderApp('', null);
  await pressButton(/^Language/);
  await userEvent.press(await screen.findByRole('radio', {name}));
  return services;
}

it('restarts from right to left when Arabic is chosen', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  const {restartApp} = await chooseLanguage('العربية');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(restartApp).toHaveBeenCalled();
});

it('does not restart for a language with the same direction', async () => {
  const {restartApp} = await chooseLanguage('Deutsch');

  expect(screen.getByRole('button', {name: 'Sprache, Deutsch'})).toBeOnTheScreen();
  expect(restartApp).not.toHaveBeenCalled();
});

it('adds a switched-off category to the muted ones', async () => {
  apiMock.onPut('/me/muted-notifications').reply(200, buildAccount());
  await renderApp('settings/notifications', buildAccount({mutedNotifications: ['follows']}));

  const likesSwitch = await screen.findByLabelText('Likes');

  await act(async () => fireEvent(likesSwitch, 'valueChange', false));

  expect(listRequestBodies('/me/muted-notifications')).toEqual([
    {categories: ['follows', 'likes']},
  ]);
});

it('deletes downloaded files while signed out', async () => {
  const {deleteExportedFiles} = await renderApp('', null);

  expect(deleteExportedFiles).toHaveBeenCalled();
});

import {act, screen, userEvent} from '@testing-library/react-native';
import i18next from 'i18next';
import {I18nManager} from 'react-native';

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

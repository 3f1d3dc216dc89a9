import {fireEvent, screen} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildAccount} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

async function saveField(label: string, text: string) {
  await renderApp('account/profile');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

it.each([
  ['Name', ' ', /what to call you/],
  ['Handle', 'two words', /letters \(a–z\)/],
  ['Bio', 'a'.repeat(161), /160 characters/],
])('explains an invalid %s', async (label, text, expectedMessage) => {
  await saveField(label, text);

  expect(await screen.findByRole('alert', {name: expectedMessage})).toBeOnTheScreen();
});

it('accepts a handle that is typed with its @', async () => {
  apiMock.onPut('/me/profile').reply(200, buildAccount());

  await saveField('Handle', '@slowkiln ');

  await screen.findByText('Profile saved');
  expect(listRequestBodies('/me/profile')).toMatchObject([{handle: 'slowkiln'}]);
});

it('shows a taken handle as a field error', async () => {
  apiMock.onPut('/me/profile').reply(409, buildErrorBody('handle_taken'));

  await saveField('Handle', 'slowkiln');

  expect(await screen.findByRole('alert', {name: /already has that handle/})).toBeOnTheScreen();
});

it('shows a blocked phrase beside its field', async () => {
  apiMock
    .onPut('/me/profile')
    .reply(422, {...buildErrorBody('text_not_allowed'), fields: {bio: 'buy followers'}});

  await saveField('Bio', 'Buy followers here');

  expect(await screen.findByRole('alert', {name: /“buy followers”/})).toBeOnTheScreen();
});

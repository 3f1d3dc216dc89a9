import {act, fireEvent, screen} from '@testing-library/react-native';

import {apiMock, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildAccount} from '../../../__tests__/support/builders';
import {renderApp} from '../../../__tests__/support/renderApp';

it('adds a switched-off category to the muted ones', async () => {
  apiMock.onPut('/me/muted-notifications').reply(200, buildAccount());
  await renderApp('settings/notifications', buildAccount({mutedNotifications: ['follows']}));
  const likesSwitch = await screen.findByLabelText('Likes');

  await act(async () => fireEvent(likesSwitch, 'valueChange', false));

  expect(listRequestBodies('/me/muted-notifications')).toEqual([
    {categories: ['follows', 'likes']},
  ]);
});

import {screen, userEvent} from '@testing-library/react-native';

import {apiMock} from '../../../__tests__/support/apiMock';
import {renderApp} from '../../../__tests__/support/renderApp';

it('sends one request for a quickly typed word', async () => {
  apiMock.onGet(/^\/search/).reply(200, {items: []});
  await renderApp('search');

  await userEvent.type(screen.getByLabelText('Search Bobbin'), 'kiln');

  await screen.findByText('No results');
  const urls = apiMock.history.map(request => request.url);
  expect(urls.filter(url => url.startsWith('/search/users'))).toEqual(['/search/users?text=kiln']);
});

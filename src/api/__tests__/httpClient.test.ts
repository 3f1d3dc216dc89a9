import {apiMock, buildErrorBody} from '../../__tests__/support/apiMock';
import {buildAccount} from '../../__tests__/support/builders';
import {getSession, startSession} from '../../stores/sessionStore';
import {getAccount} from '../generated';

beforeEach(() => startSession({token: 'first-token', userId: 'first-user'}));

it('sends the bearer token', async () => {
  apiMock.onGet('/me').reply(200, buildAccount());

  await getAccount();

  expect(apiMock.history[0].headers.Authorization).toBe('Bearer first-token');
});

it('rejects a response that does not match its schema', async () => {
  apiMock.onGet('/me').reply(200, buildAccount({id: 'not-a-uuid'}));

  await expect(getAccount()).rejects.toMatchObject({name: 'ZodError'});
});

it('keeps the token out of errors', async () => {
  apiMock.onGet('/me').reply(502, 'Bad Gateway');

  const error = await getAccount().catch(reason => reason);

  expect(JSON.stringify(error)).not.toContain('first-token');
});

it('ignores a 401 for a previous session', async () => {
  apiMock.onGet('/me').reply(() => {
    startSession({token: 'second-token', userId: 'second-user'});
    return [401, buildErrorBody('unauthorized')];
  });

  await Promise.allSettled([getAccount()]);

  expect(getSession()?.userId).toBe('second-user');
});

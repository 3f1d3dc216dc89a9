import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildErrorBody} from '../../../__tests__/support/apiMock';
import {
  getFakeSocket,
  listEmittedPayloads,
  receiveEvent,
  setSocketConnected,
} from '../../../__tests__/support/fakeSocket';
import {pressButton} from '../../../__tests__/support/renderApp';
import * as dates from '../../../utils/dates';
import {ACCOUNT, buildMessage} from './conversationFixture';
import {renderConversation, setHistory} from './renderConversation';

async function sendText(getAcknowledgement: () => Promise<object>) {
  getFakeSocket().emitWithAck.mockImplementation(getAcknowledgement);
  await userEvent.paste(screen.getByLabelText('Your message'), 'Is it watertight?');
  await pressButton('Send');
}

async function sendWithLostAcknowledgement() {
  await sendText(() => Promise.reject(new Error('operation has timed out')));
  await screen.findByText('Not sent');
}

beforeEach(() => renderConversation());

it('marks a message as sending until it is acknowledged', async () => {
  let acknowledge;
  await sendText(() => new Promise(resolve => (acknowledge = resolve)));
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();

  await act(async () => acknowledge({data: buildMessage({sender: ACCOUNT})}));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

it('keeps the text in the input while disconnected', async () => {
  await setSocketConnected(false);

  await sendText(async () => ({}));

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Is it watertight?');
});

it('emits nothing while disconnected', async () => {
  await setSocketConnected(false);

  await sendText(async () => ({}));

  expect(getFakeSocket().emitWithAck).not.toHaveBeenCalled();
});

it('discards the events that the socket buffered before it disconnected', async () => {
  getFakeSocket().sendBuffer.push({data: ['message:send']});

  await setSocketConnected(false);

  expect(getFakeSocket().sendBuffer).toEqual([]);
});

it('does not send a failed message again after reconnecting', async () => {
  await sendWithLostAcknowledgement();

  await setSocketConnected(true);

  expect(listEmittedPayloads('message:send')).toHaveLength(1);
});

it('retries a failed message with the same idempotency key', async () => {
  await sendWithLostAcknowledgement();

  await pressButton('Retry');

  const [firstPayload, secondPayload] = listEmittedPayloads('message:send');
  expect(firstPayload.idempotencyKey).toEqual(expect.any(String));
  expect(secondPayload).toEqual(firstPayload);
});

it('shows a message once if only its acknowledgement was lost', async () => {
  await sendWithLostAcknowledgement();
  const [{idempotencyKey, text}] = listEmittedPayloads('message:send');
  setHistory([buildMessage({idempotencyKey, text, sender: ACCOUNT})]);

  await setSocketConnected(true);

  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
  expect(screen.getAllByText('Is it watertight?')).toHaveLength(1);
});

it('closes a connection that acknowledges nothing', async () => {
  await sendWithLostAcknowledgement();

  expect(getFakeSocket().io.engine.close).toHaveBeenCalled();
});

it('explains an error acknowledgement', async () => {
  await sendText(async () => ({error: buildErrorBody('rate_limited')}));

  expect(await screen.findByText(/Wait a little while/)).toBeOnTheScreen();
});

it('announces a burst of typing once', async () => {
  await userEvent.type(screen.getByLabelText('Your message'), 'Hello');

  expect(listEmittedPayloads('typing')).toHaveLength(1);
});

it('re-renders no message while the member types', async () => {
  // Each message formats its own time when it renders.
  const formatClockTime = jest.spyOn(dates, 'formatClockTime');
  await receiveEvent('message:new', buildMessage());
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(formatClockTime).toHaveBeenCalled();
  formatClockTime.mockClear();

  await userEvent.type(screen.getByLabelText('Your message'), 'Lovely');

  expect(screen.getByText('Heel turned')).toBeOnTheScreen();
  expect(formatClockTime).not.toHaveBeenCalled();
});

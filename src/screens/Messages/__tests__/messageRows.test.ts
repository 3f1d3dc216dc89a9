import {buildUser} from '../../../__tests__/support/builders';
import {buildMessageRows} from '../Conversation/messageRows';
import {ACCOUNT, buildMessage, CONVERSATION} from './conversationFixture';

function buildRows(messages, otherReadSequences = []) {
  const members = otherReadSequences.map(readSequence => buildUser({readSequence}));
  const conversation = {...CONVERSATION, members};
  return buildMessageRows({
    account: ACCOUNT,
    conversation,
    messages,
    unsentMessages: [],
    sendingKeys: [],
  });
}

it.each([
  [[5, 6], 'read'],
  [[5, 4], 'sent'],
  [[5, null], 'read'],
  [[null], 'sent'],
])('marks message 5 with read positions %j as %s', (readSequences, expectedMark) => {
  const [row] = buildRows([buildMessage({sender: ACCOUNT, sequence: 5})], readSequences);

  expect(row.mark).toBe(expectedMark);
});

it('starts a day at the first message of each calendar day', () => {
  const times = [new Date(2027, 0, 2, 9), new Date(2027, 0, 2, 0, 1), new Date(2027, 0, 1, 23, 59)];

  const rows = buildRows(times.map(time => buildMessage({createdAt: time.toISOString()})));

  expect(rows.map(row => row.startsDay)).toEqual([false, true, true]);
});

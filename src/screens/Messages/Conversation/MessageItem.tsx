import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/ui/Avatar';
import {Button} from '../../../components/ui/Button';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useIsSocketReady} from '../../../hooks/useIsSocketReady';
import {useStackNavigation} from '../../../hooks/useStackNavigation';
import {removeUnsentMessage, type UnsentMessage} from '../../../stores/chatDraftStore';
import {formatDay} from '../../../utils/dates';
import {describeGroupChange} from '../messageTexts';
import {MessageBubble} from './MessageBubble';
import type {MessageRow} from './messageRows';
import {useChatScope, useSendMessage} from './useSendMessage';

export const MessageItem = memo(({isGroup, ...row}: MessageRow & {isGroup: boolean}) => {
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {message, unsentMessage, mark, startsDay, startsRun} = row;
  const {sender} = message;
  const groupChange = describeGroupChange(message);
  const hasAvatarColumn = isGroup && mark === null;

  return (
    <View>
      {startsDay && (
        <View style={tw`mb-1 mt-3 self-center rounded-full bg-card px-3 py-1`}>
          <Text variant="label" color="muted">
            {formatDay(message.createdAt)}
          </Text>
        </View>
      )}
      {groupChange ? (
        <Text variant="secondary" color="muted" style={tw`px-4 pb-1 pt-2 text-center`}>
          {groupChange}
        </Text>
      ) : (
        <View style={tw.style('flex-row', mark && 'justify-end', startsRun ? 'mt-2' : 'mt-1')}>
          {hasAvatarColumn && (
            <View style={tw`me-1.5 w-7`}>
              {startsRun && (
                <Touchable
                  aria-label={sender.displayName}
                  hitSlop={8}
                  onPress={() => navigation.push('Profile', {userId: sender.id})}>
                  <Avatar user={sender} size={28} />
                </Touchable>
              )}
            </View>
          )}
          <MessageBubble row={row} showsSender={hasAvatarColumn && startsRun} />
        </View>
      )}
      {mark === 'failed' && unsentMessage && (
        <FailureActions conversationId={message.conversationId} message={unsentMessage} />
      )}
    </View>
  );
});

function FailureActions({
  conversationId,
  message,
}: {
  conversationId: string;
  message: UnsentMessage;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const scope = useChatScope(conversationId);
  const sendMessage = useSendMessage(scope);
  const isSocketReady = useIsSocketReady();

  return (
    <View style={tw`flex-row flex-wrap items-center justify-end gap-x-2`}>
      <Text role="alert" variant="secondaryStrong" color="danger">
        {t('messages.marks.failed')}
      </Text>
      <Button
        isCompact
        variant="outlined"
        label={t('common.discard')}
        onPress={() => removeUnsentMessage(scope, message.idempotencyKey)}
      />
      <Button
        isCompact
        variant="tinted"
        label={t('common.retry')}
        disabled={!isSocketReady}
        onPress={() => sendMessage(message)}
      />
    </View>
  );
}

import {Image} from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useThrottledCallback} from 'use-debounce';

import {emitTransientEvent} from '../../../api/socket';
import {HighlightedTextInput} from '../../../components/post/HighlightedTextInput';
import {FieldError} from '../../../components/ui/FieldError';
import {IconButton} from '../../../components/ui/IconButton';
import {MAX_MESSAGE_GRAPHEMES} from '../../../config/limits';
import {useTheme} from '../../../context/ThemeContext';
import {useIsSocketReady} from '../../../hooks/useIsSocketReady';
import type {LocalFile} from '../../../services/types';
import {addUnsentMessage, setDraftText, useDraftText} from '../../../stores/chatDraftStore';
import {TYPING_EVENT_INTERVAL_MS} from '../../../stores/typingStore';
import {validateTextLength} from '../../../utils/validation';
import {AttachedProduct} from './AttachedProduct';
import {AttachPhotoButton} from './AttachPhotoButton';
import {useChatScope, useSendMessage} from './useSendMessage';

interface MessageInputBarProps {
  conversationId: string;
  /** A product to send with the next message, instead of a photo. */
  productId: string | undefined;
  onDetachProduct: () => void;
}

export function MessageInputBar({
  conversationId,
  productId,
  onDetachProduct,
}: MessageInputBarProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const scope = useChatScope(conversationId);
  const sendMessage = useSendMessage(scope);
  const isSocketReady = useIsSocketReady();
  const text = useDraftText(scope);
  const [pickedPhoto, setPhoto] = useState<LocalFile>();
  const photo = productId ? undefined : pickedPhoto;
  const error = validateTextLength(text, MAX_MESSAGE_GRAPHEMES);
  const hasContent = text.trim() !== '' || photo !== undefined || productId !== undefined;

  const announceTyping = useThrottledCallback(
    () => emitTransientEvent('typing', {conversationId}),
    TYPING_EVENT_INTERVAL_MS,
    {trailing: false},
  );

  function changeText(nextText: string) {
    setDraftText(scope, nextText);
    if (nextText !== '') {
      announceTyping();
    }
  }

  function submitDraft() {
    const createdAt = new Date().toISOString();
    const message = {idempotencyKey: nanoid(), text: text.trim(), photo, productId, createdAt};
    addUnsentMessage(scope, message);
    sendMessage(message);
    setDraftText(scope, '');
    setPhoto(undefined);
    onDetachProduct();
    announceTyping.cancel();
  }

  function attachPhoto(file: LocalFile) {
    onDetachProduct();
    setPhoto(file);
  }

  return (
    <View style={tw`gap-2`}>
      {photo && (
        <View style={tw`self-start`}>
          <Image aria-hidden source={photo.uri} style={tw`size-24 rounded-xl bg-fill`} />
          <IconButton
            icon={X}
            variant="overlay"
            label={t('messages.removePhoto')}
            onPress={() => setPhoto(undefined)}
            style={tw`absolute end-0 top-0 -m-1`}
          />
        </View>
      )}
      {productId && <AttachedProduct productId={productId} onRemove={onDetachProduct} />}
      <FieldError message={error} />
      <View style={tw`flex-row items-end gap-2`}>
        <AttachPhotoButton onPhoto={attachPhoto} />
        <View style={tw`flex-1 rounded-[22px] border border-border bg-card px-4`}>
          <HighlightedTextInput
            aria-label={t('messages.inputLabel')}
            placeholder={t('messages.placeholder')}
            value={text}
            onChangeText={changeText}
            style={tw`max-h-36 pb-2.5 pt-2.5`}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          variant="accent"
          label={t('messages.send')}
          disabled={!isSocketReady || !hasContent || error !== undefined}
          onPress={submitDraft}
        />
      </View>
    </View>
  );
}

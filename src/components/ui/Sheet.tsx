import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../context/ThemeContext';
import {Button} from './Button';
import {DraggablePanel} from './DraggablePanel';
import {Text} from './Text';

const ANIMATION_DURATION_MS = 220;

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Adds a header with a button that closes the sheet. */
  title?: string;
  closeLabel?: string;
  onClose: () => void;
  onHidden?: () => void;
}

/** A bottom sheet that stays above the keyboard. A drag, the backdrop and Android's back button close it. */
export function Sheet({isVisible, title, closeLabel, onClose, onHidden, children}: SheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const header = title !== undefined && (
    <View style={tw`-mt-2 flex-row items-center ps-4`}>
      <Text role="heading" variant="heading" style={tw`flex-1`}>
        {title}
      </Text>
      <Button isCompact variant="plain" label={closeLabel ?? t('common.done')} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // iOS cannot present a picker or another sheet until the native dismissal has finished.
      onDismiss={Platform.OS === 'ios' ? onHidden : undefined}
      onModalHide={() => Platform.OS !== 'ios' && onHidden?.()}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.55}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      useNativeDriver
      useNativeDriverForBackdrop
      style={tw`m-0`}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[tw`flex-1`, {paddingTop: insets.top}]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={tw`min-h-6 grow`}
          />
          <DraggablePanel isVisible={isVisible} header={header} onClose={onClose}>
            {children}
          </DraggablePanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

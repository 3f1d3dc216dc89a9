import Gift from 'lucide-react-native/icons/gift';
import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../stores/dialogStore';
import {useStackNavigation} from './useStackNavigation';

/** Returns a function that creates the menu action which sends tokens to a member. */
export function useSendTokensAction(): (userId: string) => MenuAction {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return userId => ({
    icon: Gift,
    label: t('sendTokens.title'),
    onPress: () => navigation.push('SendTokens', {userId}),
  });
}

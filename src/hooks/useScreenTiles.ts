import {useTranslation} from 'react-i18next';

import {useStackNavigation} from './useStackNavigation';

/** The props of the tiles that open a member's own screens. */
export function useScreenTiles() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return {
    ordersTile: {
      emoji: '📦',
      label: t('orders.purchasesTitle'),
      onPress: () => navigation.navigate('OrderList'),
    },
    libraryTile: {
      emoji: '📚',
      label: t('library.title'),
      onPress: () => navigation.navigate('Library'),
    },
    shopTile: {
      emoji: '🏪',
      label: t('seller.title'),
      onPress: () => navigation.navigate('SellerDashboard'),
    },
    salesTile: {
      emoji: '🏪',
      label: t('accountStatus.sales'),
      onPress: () => navigation.navigate('SellerDashboard', {segment: 'orders'}),
    },
    hobbiesTile: {
      emoji: '🧶',
      label: t('profile.hobbies'),
      onPress: () => navigation.navigate('EditHobbies'),
    },
    settingsTile: {
      emoji: '⚙️',
      label: t('account.settings'),
      onPress: () => navigation.navigate('Settings'),
    },
    moderationTile: {
      emoji: '🛡️',
      label: t('moderation.title'),
      onPress: () => navigation.navigate('Moderation'),
    },
  };
}

import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import {LINK_PREFIX} from '../config/links';
import type {LocalNotifications} from '../services/types';
import {closeDialog} from '../stores/dialogStore';
import type {RootStackParamList} from './types';

type AppLinking = LinkingOptions<RootStackParamList>;

const PREFIXES = [LINK_PREFIX];
const LEGAL_PATHS = {Legal: ':name(terms|privacy|rules)'};

// `initialRouteName` puts a screen beneath a linked one, so that Back always has a destination.
export const signedOutLinking: AppLinking = {
  prefixes: PREFIXES,
  config: {initialRouteName: 'Welcome', screens: {Welcome: '', ...LEGAL_PATHS}},
};

const signedInLinking: AppLinking = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {Feed: '', Trending: 'trending', Channels: 'channels', Marketplace: 'marketplace'},
      },
      HobbyPicker: 'start',
      Composer: {path: 'compose', parse: {hobbyId: Number}},
      Post: 'posts/:postId',
      EditPost: 'posts/:postId/edit',
      MediaViewer: {path: 'posts/:postId/media/:index', parse: {index: Number}},
      Likers: 'posts/:postId/likes',
      CollectionPicker: 'posts/:postId/collections',
      Profile: 'users/:userId',
      Followers: 'users/:userId/followers',
      Following: 'users/:userId/following',
      Hobby: {path: 'hobbies/:hobbyId', parse: {hobbyId: Number}},
      Hashtag: 'hashtags/:name',
      Collection: 'collections/:collectionId',
      NewChannel: 'channels/new',
      Channel: 'channels/:channelId',
      EditChannel: 'channels/:channelId/edit',
      ChannelMembers: 'channels/:channelId/members',
      NewThread: 'channels/:channelId/threads/new',
      Thread: 'threads/:threadId',
      EditThread: 'threads/:threadId/edit',
      Inbox: 'inbox/:segment?',
      NewMessage: 'conversations/new',
      NewGroup: 'conversations/new-group',
      Conversation: 'conversations/:conversationId',
      GroupInfo: 'conversations/:conversationId/info',
      AddGroupMembers: 'conversations/:conversationId/add',
      Share: 'share/:type/:id',
      Product: 'products/:productId',
      ProductReviews: 'products/:productId/reviews',
      Shop: 'shops/:shopId',
      Cart: 'cart',
      Checkout: 'checkout/:shopId',
      Addresses: 'addresses',
      AddressForm: 'addresses/form',
      OrderList: 'orders',
      Order: 'orders/:orderId',
      WriteReview: 'orders/:orderId/review/:productId',
      SellerDashboard: 'seller',
      NewProduct: 'seller/products/new',
      EditProduct: 'seller/products/:productId',
      ShopSettings: 'seller/settings',
      ShopDetails: 'seller/details',
      PayoutAccount: 'seller/payout-account',
      ShippingOptions: 'seller/shipping',
      ShippingOptionForm: 'seller/shipping/form',
      Wallet: 'wallet',
      SendTokens: 'users/:userId/send-tokens',
      Library: 'library',
      Contents: 'library/:productId',
      Payouts: 'seller/payouts',
      Search: 'search',
      Saved: 'saved',
      Settings: 'settings',
      BlockedMembers: 'settings/blocked',
      EditProfile: 'account/profile',
      EditHobbies: 'account/hobbies',
      NotificationSettings: 'settings/notifications',
      Devices: 'settings/devices',
      ChangeEmail: 'settings/email',
      DataExport: 'settings/export',
      DeleteAccount: 'settings/delete',
      AccountStatus: 'account/status',
      Moderation: 'moderation',
      Case: 'moderation/:caseId',
      NewProject: 'projects/new',
      Project: 'projects/:projectId',
      EditProject: 'projects/:projectId/edit',
      SellProject: 'projects/:projectId/sell',
      CommunityPosts: 'products/:productId/posts',
      Import: 'seller/import',
      ...LEGAL_PATHS,
    },
  },
};

/** A pressed notification opens its URL like any other link, also after a cold start. */
export function createSignedInLinking(localNotifications: LocalNotifications): AppLinking {
  return {
    ...signedInLinking,
    getInitialURL: async () => (await Linking.getInitialURL()) ?? localNotifications.getLaunchUrl(),
    subscribe: navigateToUrl => {
      function openUrl(url: string) {
        // The actions of an open dialog belong to the screen that the link covers.
        closeDialog();
        navigateToUrl(url);
      }
      const linkSubscription = Linking.addEventListener('url', ({url}) => openUrl(url));
      const unsubscribeFromPresses = localNotifications.onPress(openUrl);
      return () => {
        linkSubscription.remove();
        unsubscribeFromPresses();
      };
    },
  };
}

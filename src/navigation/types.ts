import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

import type {LegalDocumentName} from '../api/generated';

export type TabParamList = {
  Feed: {publishedPostId: string} | undefined;
  Trending: undefined;
  Channels: undefined;
  Marketplace: undefined;
};

export type SellerSegment = 'orders' | 'products' | 'reviews' | 'analytics';

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: {email: string; challengeId: string};
  Legal: {name: LegalDocumentName};
  HobbyPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Composer: {hobbyId: number; projectId?: string} | undefined;
  Post: {postId: string; commentId?: string; section?: 'comments'};
  EditPost: {postId: string};
  MediaViewer: {postId: string; index: number};
  Likers: {postId: string};
  Profile: {userId: string};
  Followers: {userId: string};
  Following: {userId: string};
  Hobby: {hobbyId: number};
  Hashtag: {name: string};
  Collection: {collectionId: string};
  CollectionPicker: {postId: string};
  NewChannel: undefined;
  Channel: {channelId: string};
  EditChannel: {channelId: string};
  ChannelMembers: {channelId: string};
  NewThread: {channelId: string};
  Thread: {threadId: string; commentId?: string};
  EditThread: {threadId: string};
  Inbox: {segment?: 'messages' | 'activity'} | undefined;
  NewMessage: undefined;
  NewGroup: undefined;
  /** `productId` attaches that product to the next message. */
  Conversation: {conversationId: string; productId?: string};
  GroupInfo: {conversationId: string};
  AddGroupMembers: {conversationId: string};
  Share: {type: 'posts' | 'products'; id: string};
  /** `postId` is the post whose link was followed. */
  Product: {productId: string; postId?: string};
  ProductReviews: {productId: string};
  Shop: {shopId: string};
  Cart: undefined;
  Checkout: {shopId: string; addressId?: string};
  Addresses: {shopId: string} | undefined;
  AddressForm: {addressId: string} | undefined;
  OrderList: undefined;
  Order: {orderId: string};
  WriteReview: {orderId: string; productId: string};
  SellerDashboard: {segment: SellerSegment} | undefined;
  NewProduct: undefined;
  EditProduct: {productId: string};
  ShopSettings: undefined;
  ShopDetails: undefined;
  PayoutAccount: undefined;
  ShippingOptions: undefined;
  ShippingOptionForm: {optionId: string} | undefined;
  Search: {segment?: 'channels' | 'products'} | undefined;
  Saved: {segment: 'posts' | 'products'} | undefined;
  /** With `requiredBalance`, the screen goes back once a purchase has reached it. */
  Wallet: {requiredBalance?: number} | undefined;
  SendTokens: {userId: string};
  Library: undefined;
  Contents: {productId: string; lessonId?: string};
  Payouts: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  EditProfile: undefined;
  EditHobbies: undefined;
  Import: undefined;
  CommunityPosts: {productId: string};
  SellProject: {projectId: string};
  EditProject: {projectId: string};
  Project: {projectId: string};
  NewProject: undefined;
  Case: {caseId: string};
  Moderation: undefined;
  AccountStatus: undefined;
  ConfirmDeletion: {challengeId: string; posts: 'keep' | 'delete'};
  DeleteAccount: undefined;
  DataExport: undefined;
  ConfirmEmail: {email: string; challengeId: string};
  ChangeEmail: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

import {useQuery} from '@tanstack/react-query';

import {getAccountOptions} from '../api/generated/@tanstack/react-query.gen';
import {renderScreenLayout} from '../components/states/CrashBoundary';
import {AccountStatusScreen} from '../screens/AccountStatus/AccountStatusScreen';
import {SuspendedScreen} from '../screens/AccountStatus/SuspendedScreen';
import {AddressesScreen} from '../screens/Addresses/AddressesScreen';
import {AddressFormScreen} from '../screens/Addresses/AddressFormScreen';
import {AccountLoadingScreen} from '../screens/Auth/AccountLoadingScreen';
import {CartScreen} from '../screens/Cart/CartScreen';
import {CheckoutScreen} from '../screens/Cart/CheckoutScreen';
import {EditChannelScreen, NewChannelScreen} from '../screens/Channels/ChannelFormScreens';
import {ChannelMembersScreen} from '../screens/Channels/ChannelMembersScreen';
import {ChannelScreen} from '../screens/Channels/ChannelScreen';
import {CollectionPickerScreen} from '../screens/Collections/CollectionPickerScreen';
import {CollectionScreen} from '../screens/Collections/CollectionScreen';
import {ComposerScreen} from '../screens/Composer/ComposerScreen';
import {EditPostScreen} from '../screens/Composer/EditPostScreen';
import {EditHobbiesScreen} from '../screens/HobbyPicker/EditHobbiesScreen';
import {HobbyPickerScreen} from '../screens/HobbyPicker/HobbyPickerScreen';
import {InboxScreen} from '../screens/Inbox/InboxScreen';
import {LegalScreen} from '../screens/Legal/LegalScreen';
import {ContentsScreen} from '../screens/Library/ContentsScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {CommunityPostsScreen} from '../screens/Marketplace/CommunityPosts';
import {ProductReviewsScreen} from '../screens/Marketplace/ProductReviews';
import {ProductScreen} from '../screens/Marketplace/ProductScreen';
import {ShopScreen} from '../screens/Marketplace/ShopScreen';
import {ConversationScreen} from '../screens/Messages/Conversation/ConversationScreen';
import {AddGroupMembersScreen} from '../screens/Messages/Groups/AddGroupMembersScreen';
import {GroupInfoScreen} from '../screens/Messages/Groups/GroupInfoScreen';
import {NewGroupScreen} from '../screens/Messages/Groups/NewGroupScreen';
import {NewMessageScreen} from '../screens/Messages/NewMessageScreen';
import {ShareScreen} from '../screens/Messages/ShareScreen';
import {CaseScreen} from '../screens/Moderation/CaseScreen';
import {ModerationScreen} from '../screens/Moderation/ModerationScreen';
import {OrderListScreen} from '../screens/Orders/OrderListScreen';
import {OrderScreen} from '../screens/Orders/OrderScreen';
import {WriteReviewScreen} from '../screens/Orders/WriteReviewScreen';
import {PayoutsScreen} from '../screens/Payouts/PayoutsScreen';
import {LikersScreen} from '../screens/PostDetail/LikersScreen';
import {MediaViewerScreen} from '../screens/PostDetail/MediaViewerScreen';
import {PostScreen} from '../screens/PostDetail/PostScreen';
import {ConfirmDeletionScreen} from '../screens/Privacy/ConfirmDeletionScreen';
import {DataExportScreen} from '../screens/Privacy/DataExportScreen';
import {DeleteAccountScreen} from '../screens/Privacy/DeleteAccountScreen';
import {ImportScreen} from '../screens/ProductImport/ImportScreen';
import {EditProfileScreen} from '../screens/Profile/EditProfileScreen';
import {FollowListScreen} from '../screens/Profile/FollowListScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {SavedScreen} from '../screens/Profile/SavedScreen';
import {EditProjectScreen, NewProjectScreen} from '../screens/Projects/ProjectFormScreens';
import {ProjectScreen} from '../screens/Projects/ProjectScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {EditProductScreen, NewProductScreen} from '../screens/Seller/ProductEditorScreens';
import {SellerDashboardScreen} from '../screens/Seller/SellerDashboardScreen';
import {SellProjectScreen} from '../screens/Seller/SellProjectScreen';
import {BlockedMembersScreen} from '../screens/Settings/BlockedMembersScreen';
import {ChangeEmailScreen, ConfirmEmailScreen} from '../screens/Settings/ChangeEmailScreens';
import {DevicesScreen} from '../screens/Settings/DevicesScreen';
import {NotificationSettingsScreen} from '../screens/Settings/NotificationSettingsScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {PayoutAccountScreen} from '../screens/ShopSetup/PayoutAccountScreen';
import {ShippingOptionFormScreen} from '../screens/ShopSetup/ShippingOptionFormScreen';
import {ShippingOptionsScreen} from '../screens/ShopSetup/ShippingOptionsScreen';
import {ShopDetailsScreen} from '../screens/ShopSetup/ShopDetailsScreen';
import {ShopSettingsScreen} from '../screens/ShopSetup/ShopSettingsScreen';
import {EditThreadScreen} from '../screens/Threads/EditThreadScreen';
import {NewThreadScreen} from '../screens/Threads/NewThreadScreen';
import {ThreadScreen} from '../screens/Threads/ThreadScreen';
import {HashtagScreen} from '../screens/Trending/HashtagScreen';
import {HobbyScreen} from '../screens/Trending/HobbyScreen';
import {SendTokensScreen} from '../screens/Wallet/SendTokensScreen';
import {WalletScreen} from '../screens/Wallet/WalletScreen';
import {Stack, useStackScreenOptions} from './stack';
import {TabNavigator} from './TabNavigator';
import {useLocaleSync} from './useLocaleSync';

/** Without this, a link to another post would reuse the open screen and its unsent text. */
function getPostId({params}: {params: {postId: string}}): string {
  return params.postId;
}

export function SignedInNavigator() {
  const accountQuery = useQuery(getAccountOptions());
  const screenOptions = useStackScreenOptions();
  const modalOptions = useStackScreenOptions('slide_from_bottom');
  const viewerOptions = useStackScreenOptions('fade');
  useLocaleSync(accountQuery.data);

  if (accountQuery.data === undefined) {
    return <AccountLoadingScreen query={accountQuery} />;
  }
  const isSuspended = accountQuery.data.status === 'suspended';

  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
      {accountQuery.data.hobbies.length === 0 && !isSuspended ? (
        <Stack.Screen name="HobbyPicker" component={HobbyPickerScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={isSuspended ? SuspendedScreen : TabNavigator} />
          <Stack.Screen name="Composer" component={ComposerScreen} options={modalOptions} />
          <Stack.Screen name="Post" component={PostScreen} getId={getPostId} />
          <Stack.Screen name="EditPost" component={EditPostScreen} getId={getPostId} />
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={viewerOptions} />
          <Stack.Screen name="Likers" component={LikersScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Followers" component={FollowListScreen} />
          <Stack.Screen name="Following" component={FollowListScreen} />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Hobby" component={HobbyScreen} />
          <Stack.Screen name="Hashtag" component={HashtagScreen} />
          <Stack.Screen name="Collection" component={CollectionScreen} />
          <Stack.Screen name="CollectionPicker" component={CollectionPickerScreen} />
          <Stack.Screen name="NewChannel" component={NewChannelScreen} />
          <Stack.Screen
            name="Channel"
            component={ChannelScreen}
            getId={({params}) => params.channelId}
          />
          <Stack.Screen name="EditChannel" component={EditChannelScreen} />
          <Stack.Screen name="ChannelMembers" component={ChannelMembersScreen} />
          <Stack.Screen
            name="NewThread"
            component={NewThreadScreen}
            getId={({params}) => params.channelId}
          />
          <Stack.Screen
            name="Thread"
            component={ThreadScreen}
            getId={({params}) => params.threadId}
          />
          <Stack.Screen name="EditThread" component={EditThreadScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="NewMessage" component={NewMessageScreen} />
          <Stack.Screen name="NewGroup" component={NewGroupScreen} />
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({params}) => params.conversationId}
          />
          <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
          <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
          <Stack.Screen name="Share" component={ShareScreen} options={modalOptions} />
          <Stack.Screen
            name="Product"
            component={ProductScreen}
            getId={({params}) => params.productId}
          />
          <Stack.Screen name="ProductReviews" component={ProductReviewsScreen} />
          <Stack.Screen name="Shop" component={ShopScreen} />
          <Stack.Screen name="Cart" component={CartScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="Addresses" component={AddressesScreen} />
          <Stack.Screen name="AddressForm" component={AddressFormScreen} />
          <Stack.Screen name="OrderList" component={OrderListScreen} />
          <Stack.Screen name="Order" component={OrderScreen} getId={({params}) => params.orderId} />
          <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
          <Stack.Screen name="SellerDashboard" component={SellerDashboardScreen} />
          <Stack.Screen name="NewProduct" component={NewProductScreen} />
          <Stack.Screen name="EditProduct" component={EditProductScreen} />
          <Stack.Screen name="ShopSettings" component={ShopSettingsScreen} />
          <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
          <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
          <Stack.Screen name="ShippingOptions" component={ShippingOptionsScreen} />
          <Stack.Screen name="ShippingOptionForm" component={ShippingOptionFormScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen
            name="SendTokens"
            component={SendTokensScreen}
            getId={({params}) => params.userId}
          />
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen
            name="Contents"
            component={ContentsScreen}
            getId={({params}) => params.productId}
          />
          <Stack.Screen name="Payouts" component={PayoutsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="EditHobbies" component={EditHobbiesScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="DataExport" component={DataExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="ConfirmDeletion" component={ConfirmDeletionScreen} />
          <Stack.Screen name="AccountStatus" component={AccountStatusScreen} />
          {accountQuery.data.role === 'moderator' && (
            <Stack.Group>
              <Stack.Screen name="Moderation" component={ModerationScreen} />
              <Stack.Screen name="Case" component={CaseScreen} />
            </Stack.Group>
          )}
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen
            name="Project"
            component={ProjectScreen}
            getId={({params}) => params.projectId}
          />
          <Stack.Screen name="EditProject" component={EditProjectScreen} />
          <Stack.Screen name="SellProject" component={SellProjectScreen} />
          <Stack.Screen name="CommunityPosts" component={CommunityPostsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

/** Every screen that a link opens, with the test login and the sample data that fill it. */

import {signInByEmail} from '../../dev/signInByEmail';
import * as api from '../../src/api/generated';
import {createClient} from '../../src/api/generated/client';
import {API_PORT} from '../environment';

export const API_BASE_URL = `http://localhost:${API_PORT}`;

export interface ScreenGroup {
  session: api.SessionResponse | null;
  pathByName: Record<string, string>;
}

async function signIn(name: string) {
  const session = await signInByEmail(API_BASE_URL, `${name}@example.com`);
  return {
    session,
    client: createClient({baseURL: API_BASE_URL, auth: session.token, throwOnError: true}),
  };
}

async function findId<Item extends {id: string}>(
  request: Promise<{data: {items: Item[]}}>,
  isMatch: (item: Item) => unknown = () => true,
): Promise<string> {
  const item = (await request).data.items.find(isMatch);
  if (!item) {
    throw new Error(
      `No sample item matches ${isMatch}. Drop the database to load the sample data again.`,
    );
  }
  return item.id;
}

async function listMemberScreens(): Promise<ScreenGroup[]> {
  const {session, client} = await signIn('member');
  const productId = await findId(api.searchProducts({client, query: {text: 'Cobalt moon jar'}}));
  const {shop, projectId, hobby} = (await api.getProduct({client, path: {productId}})).data;
  const userId = shop.owner.id;
  const postId = await findId(api.listUserPosts({client, path: {userId}}), post => post.product);
  const channelId = await findId(api.listJoinedChannels({client}));
  const groupId = await findId(api.listConversations({client}), item => item.isGroup);
  const chatId = await findId(api.listConversations({client}), item => !item.isGroup);
  const downloadId = await findId(api.searchProducts({client, query: {text: 'Ash glaze recipes'}}));
  const orderId = await findId(api.listOrders({client}), order => order.status === 'shipped');
  const [orderItem] = (await api.getOrder({client, path: {orderId}})).data.items;

  const postPaths = {
    feed: '/',
    trending: '/trending',
    hobby: `/hobbies/${hobby.id}`,
    hashtag: '/hashtags/wip',
    collection: `/collections/${await findId(api.listCollections({client}))}`,
    search: '/search',
    composer: '/compose',
    post: `/posts/${postId}`,
    'media-viewer': `/posts/${postId}/media/0`,
    likes: `/posts/${postId}/likes`,
    share: `/share/posts/${postId}`,
    saved: '/saved',
    'saved-products': '/saved?segment=products',
    profile: `/users/${userId}`,
    'own-profile': `/users/${session.account.id}`,
    followers: `/users/${userId}/followers`,
    following: `/users/${userId}/following`,
    project: `/projects/${projectId}`,
    'new-project': '/projects/new',
  };
  const conversationPaths = {
    channels: '/channels',
    channel: `/channels/${channelId}`,
    'channel-members': `/channels/${channelId}/members`,
    'new-channel': '/channels/new',
    thread: `/threads/${await findId(api.listThreads({client, path: {channelId}}))}`,
    'new-thread': `/channels/${channelId}/threads/new`,
    messages: '/inbox/messages',
    activity: '/inbox/activity',
    conversation: `/conversations/${chatId}`,
    group: `/conversations/${groupId}`,
    'group-info': `/conversations/${groupId}/info`,
    'add-members': `/conversations/${groupId}/add`,
    'new-message': '/conversations/new',
    'new-group': '/conversations/new-group',
  };
  const shoppingPaths = {
    marketplace: '/marketplace',
    product: `/products/${productId}`,
    reviews: `/products/${productId}/reviews`,
    'community-posts': `/products/${downloadId}/posts`,
    'download-product': `/products/${downloadId}`,
    shop: `/shops/${shop.id}`,
    cart: '/cart',
    checkout: `/checkout/${shop.id}`,
    addresses: '/addresses',
    'address-form': '/addresses/form',
    orders: '/orders',
    order: `/orders/${orderId}`,
    'write-review': `/orders/${orderId}/review/${orderItem?.productId}`,
    wallet: '/wallet',
    'send-tokens': `/users/${userId}/send-tokens`,
    library: '/library',
    download: `/library/${downloadId}`,
    course: `/library/${await findId(api.listProducts({client, query: {type: 'course'}}))}`,
    'open-shop': '/seller',
  };
  const accountPaths = {
    settings: '/settings',
    'notification-settings': '/settings/notifications',
    'blocked-members': '/settings/blocked',
    devices: '/settings/devices',
    'change-email': '/settings/email',
    'data-export': '/settings/export',
    'delete-account': '/settings/delete',
    'edit-profile': '/account/profile',
    'edit-hobbies': '/account/hobbies',
    'account-status': '/account/status',
  };
  return [postPaths, conversationPaths, shoppingPaths, accountPaths].map(pathByName => ({
    session,
    pathByName,
  }));
}

async function listSellerScreens(): Promise<ScreenGroup> {
  const {session, client} = await signIn('seller');
  const path = {userId: session.account.id};
  const projectId = await findId(api.listUserProjects({client, path}));
  const channelId = await findId(api.searchChannels({client, query: {text: 'Glaze chemistry'}}));
  const threadId = await findId(
    api.listThreads({client, path: {channelId}}),
    thread => thread.author.id === path.userId,
  );
  const orderId = await findId(api.listSellerOrders({client}), order => order.status === 'paid');
  const courseId = await findId(api.listOwnProducts({client}), item => item.type === 'course');
  const [lesson] = (await api.getProductContents({client, path: {productId: courseId}})).data
    .contents;
  return {
    session,
    pathByName: {
      'seller-orders': '/seller?segment=orders',
      'seller-order': `/orders/${orderId}`,
      'seller-products': '/seller?segment=products',
      'seller-reviews': '/seller?segment=reviews',
      analytics: '/seller?segment=analytics',
      payouts: '/seller/payouts',
      'edit-product': `/seller/products/${courseId}`,
      lesson: `/library/${courseId}?lessonId=${lesson?.id}`,
      'new-product': '/seller/products/new',
      import: '/seller/import',
      'shop-settings': '/seller/settings',
      'shop-details': '/seller/details',
      'payout-account': '/seller/payout-account',
      shipping: '/seller/shipping',
      'shipping-form': '/seller/shipping/form',
      'edit-post': `/posts/${await findId(api.listUserPosts({client, path}))}/edit`,
      'edit-project': `/projects/${projectId}/edit`,
      'sell-project': `/projects/${projectId}/sell`,
      'edit-channel': `/channels/${channelId}/edit`,
      'edit-thread': `/threads/${threadId}/edit`,
    },
  };
}

async function listModeratorScreens(): Promise<ScreenGroup> {
  const {session, client} = await signIn('moderator');
  const caseId = await findId(api.listCases({client, query: {queue: 'reports'}}));
  const disputeId = await findId(api.listCases({client, query: {queue: 'disputes'}}));
  return {
    session,
    pathByName: {
      moderation: '/moderation',
      case: `/moderation/${caseId}`,
      dispute: `/moderation/${disputeId}`,
      'collection-picker': `/posts/${await findId(api.getFeed({client}))}/collections`,
    },
  };
}

export async function listScreenGroups(): Promise<ScreenGroup[]> {
  const groups = await Promise.all([
    listMemberScreens(),
    listSellerScreens(),
    listModeratorScreens(),
  ]);
  return [
    ...groups.flat(),
    {session: (await signIn('newcomer')).session, pathByName: {'hobby-picker': '/start'}},
    {session: (await signIn('suspended')).session, pathByName: {suspended: '/'}},
    {session: null, pathByName: {welcome: '/', rules: '/rules'}},
  ];
}

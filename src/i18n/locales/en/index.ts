import {account} from './account';
import {activity} from './activity';
import {auth} from './auth';
import {channels} from './channels';
import {addresses, cart, checkout} from './checkout';
import {collections} from './collections';
import {comments} from './comments';
import {common} from './common';
import {composer} from './composer';
import {analytics, payouts} from './earnings';
import {errors} from './errors';
import {feed} from './feed';
import {groups} from './groups';
import {hobbies} from './hobbies';
import {legal} from './legal';
import {contentEditor, library} from './library';
import {marketplace, products, shop} from './marketplace';
import {messages} from './messages';
import {accountStatus, disputes, moderation, report} from './moderation';
import {money} from './money';
import {orders} from './orders';
import {permissions} from './permissions';
import {post} from './post';
import {productImport} from './productImport';
import {profile} from './profile';
import {projects, publicPages} from './projects';
import {reviews} from './reviews';
import {search} from './search';
import {productEditor, seller} from './seller';
import {dataExport, deletion, devices, settings} from './settings';
import {payoutAccount, shipping, shopSetup} from './shopSetup';
import {threads} from './threads';
import {trending} from './trending';
import {sendTokens, wallet} from './wallet';

export const en = {
  account,
  accountStatus,
  activity,
  addresses,
  analytics,
  auth,
  cart,
  channels,
  checkout,
  collections,
  comments,
  common,
  composer,
  contentEditor,
  dataExport,
  deletion,
  devices,
  disputes,
  errors,
  feed,
  groups,
  hobbies,
  legal,
  library,
  marketplace,
  messages,
  moderation,
  money,
  orders,
  payoutAccount,
  payouts,
  permissions,
  post,
  productEditor,
  productImport,
  products,
  profile,
  projects,
  publicPages,
  report,
  reviews,
  search,
  seller,
  sendTokens,
  settings,
  shipping,
  shop,
  shopSetup,
  threads,
  trending,
  wallet,
};

import {account} from './account';
import {activity} from './activity';
import {auth} from './auth';
import {channels} from './channels';
import {addresses, cart, checkout} from './checkout';
import {collections} from './collections';
import {comments} from './comments';
import {common} from './common';
import {composer} from './composer';
import {errors} from './errors';
import {feed} from './feed';
import {groups} from './groups';
import {hobbies} from './hobbies';
import {legal} from './legal';
import {marketplace, products, shop} from './marketplace';
import {messages} from './messages';
import {money} from './money';
import {orders} from './orders';
import {permissions} from './permissions';
import {post} from './post';
import {profile} from './profile';
import {reviews} from './reviews';
import {search} from './search';
import {productEditor, seller} from './seller';
import {payoutAccount, shipping, shopSetup} from './shopSetup';
import {threads} from './threads';
import {trending} from './trending';

export const en = {
  account,
  activity,
  addresses,
  auth,
  cart,
  channels,
  checkout,
  collections,
  comments,
  common,
  composer,
  errors,
  feed,
  groups,
  hobbies,
  legal,
  marketplace,
  messages,
  money,
  orders,
  payoutAccount,
  permissions,
  post,
  productEditor,
  products,
  profile,
  reviews,
  search,
  seller,
  shipping,
  shop,
  shopSetup,
  threads,
  trending,
};

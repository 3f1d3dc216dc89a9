import {account} from './account';
import {activity} from './activity';
import {auth} from './auth';
import {collections} from './collections';
import {comments} from './comments';
import {common} from './common';
import {composer} from './composer';
import {errors} from './errors';
import {feed} from './feed';
import {hobbies} from './hobbies';
import {legal} from './legal';
import {permissions} from './permissions';
import {post} from './post';
import {profile} from './profile';
import {search} from './search';
import {trending} from './trending';

export const en = {
  account,
  activity,
  auth,
  collections,
  comments,
  common,
  composer,
  errors,
  feed,
  hobbies,
  legal,
  permissions,
  post,
  profile,
  search,
  trending,
};

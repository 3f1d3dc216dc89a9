import {account} from './account';
import {activity} from './activity';
import {auth} from './auth';
import {channels} from './channels';
import {collections} from './collections';
import {comments} from './comments';
import {common} from './common';
import {composer} from './composer';
import {errors} from './errors';
import {feed} from './feed';
import {groups} from './groups';
import {hobbies} from './hobbies';
import {legal} from './legal';
import {messages} from './messages';
import {permissions} from './permissions';
import {post} from './post';
import {profile} from './profile';
import {search} from './search';
import {threads} from './threads';
import {trending} from './trending';

export const en = {
  account,
  activity,
  auth,
  channels,
  collections,
  comments,
  common,
  composer,
  errors,
  feed,
  groups,
  hobbies,
  legal,
  messages,
  permissions,
  post,
  profile,
  search,
  threads,
  trending,
};

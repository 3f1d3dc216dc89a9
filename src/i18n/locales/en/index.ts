import {account} from './account';
import {auth} from './auth';
import {common} from './common';
import {composer} from './composer';
import {errors} from './errors';
import {feed} from './feed';
import {hobbies} from './hobbies';
import {legal} from './legal';
import {post} from './post';

export const en = {account, auth, common, composer, errors, feed, hobbies, legal, post};

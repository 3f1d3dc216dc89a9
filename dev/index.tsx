/** Entry point of the browser preview and the end-to-end tests. */
import {registerRootComponent} from 'expo';

import {registerEmojiFont} from '../web/emojiFont';
import {browserServices} from '../web/services';
import {DevApp} from './DevApp';

registerEmojiFont();
registerRootComponent(() => <DevApp services={browserServices} />);

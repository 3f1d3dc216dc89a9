import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import {type MenuAction, showMenu} from '../../stores/dialogStore';
import {IconButton} from './IconButton';

/** The overflow button of a screen's header. */
export function MenuButton({label, actions}: {label: string; actions: MenuAction[]}) {
  return <IconButton icon={EllipsisVertical} label={label} onPress={() => showMenu(actions)} />;
}

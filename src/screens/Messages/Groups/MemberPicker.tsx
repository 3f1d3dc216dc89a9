import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import type {UserSummaryResponse} from '../../../api/generated';
import {Chip} from '../../../components/ui/Chip';
import {HorizontalScroll} from '../../../components/ui/HorizontalScroll';
import {Icon} from '../../../components/ui/Icon';
import {SelectionIcon} from '../../../components/ui/SelectionIcon';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {UserIdentity} from '../../../components/user/UserRow';
import {MAX_GROUP_MEMBER_COUNT} from '../../../config/limits';
import {useTheme} from '../../../context/ThemeContext';
import {showToast} from '../../../stores/toastStore';
import {MemberSearchList} from '../MemberSearchList';

interface MemberPickerProps {
  /** The group's current members, including the member who is picking. */
  memberIds: string[];
  selectedUsers: UserSummaryResponse[];
  onChange: (users: UserSummaryResponse[]) => void;
}

export function MemberPicker({memberIds, selectedUsers, onChange}: MemberPickerProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isSelected = (user: UserSummaryResponse) => selectedUsers.some(({id}) => id === user.id);

  function toggleUser(user: UserSummaryResponse) {
    if (isSelected(user)) {
      onChange(selectedUsers.filter(({id}) => id !== user.id));
    } else if (memberIds.length + selectedUsers.length < MAX_GROUP_MEMBER_COUNT) {
      onChange([...selectedUsers, user]);
    } else {
      showToast(t('errors.group_full'));
    }
  }

  function renderUser(user: UserSummaryResponse) {
    const isMember = memberIds.includes(user.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isMember || isSelected(user)}
        disabled={isMember}
        onPress={() => toggleUser(user)}
        style={tw`flex-row items-center gap-2 p-3`}>
        <UserIdentity user={user} />
        {isMember ? (
          <Text variant="secondary">{t('groups.alreadyMember')}</Text>
        ) : (
          <SelectionIcon isSelected={isSelected(user)} />
        )}
      </Touchable>
    );
  }

  return (
    <MemberSearchList
      renderUser={renderUser}
      header={
        selectedUsers.length > 0 && (
          <HorizontalScroll style={tw`-mx-4 grow-0`}>
            {selectedUsers.map(user => (
              <Chip
                key={user.id}
                aria-label={t('groups.removeName', {name: user.displayName})}
                label={user.displayName}
                leading={<Icon icon={X} size={16} color="muted" />}
                onPress={() => toggleUser(user)}
              />
            ))}
          </HorizontalScroll>
        )
      }
    />
  );
}

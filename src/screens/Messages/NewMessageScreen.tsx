import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Touchable} from '../../components/ui/Touchable';
import {UserIdentity} from '../../components/user/UserRow';
import {useTheme} from '../../context/ThemeContext';
import {useOpenConversation} from '../../hooks/useOpenConversation';
import type {RootScreenProps} from '../../navigation/types';
import {MemberSearchList} from './MemberSearchList';

export function NewMessageScreen({navigation}: RootScreenProps<'NewMessage'>) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {mutate, isPending, variables} = useOpenConversation(conversationId =>
    navigation.replace('Conversation', {conversationId}),
  );

  return (
    <Screen title={t('messages.new')}>
      <MemberSearchList
        header={
          <ListGroup>
            <ListRow
              icon={UsersRound}
              label={t('groups.new')}
              onPress={() => navigation.replace('NewGroup')}
            />
          </ListGroup>
        }
        renderUser={user => (
          <Touchable disabled={isPending} onPress={() => mutate(user.id)} style={tw`flex-row p-3`}>
            <UserIdentity user={user} />
            {isPending && variables === user.id && <ActivityIndicator color={colors.accent} />}
          </Touchable>
        )}
      />
    </Screen>
  );
}

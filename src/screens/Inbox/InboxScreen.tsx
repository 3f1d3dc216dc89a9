import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {ReconnectingBanner} from '../../components/states/ReconnectingBanner';
import {IconButton} from '../../components/ui/IconButton';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {useUnreadCounts} from '../../hooks/useUnreadCounts';
import type {RootScreenProps} from '../../navigation/types';
import {ActivityList} from '../Activity/ActivityList';
import {ConversationList} from '../Messages/ConversationList';
import {NotificationPrompt} from './NotificationPrompt';

const SEGMENTS = ['messages', 'activity'] as const;

export function InboxScreen({navigation, route}: RootScreenProps<'Inbox'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const unreadCounts = useUnreadCounts();
  const selectedSegment = route.params?.segment ?? 'messages';

  return (
    <Screen
      title={t('messages.inbox')}
      headerEnd={
        <IconButton
          icon={SquarePen}
          label={t('messages.new')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }>
      <ReconnectingBanner />
      <View style={tw`px-4 pt-3`}>
        <SegmentedControl
          label={t('messages.inbox')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`${value}.title`),
            count: unreadCounts[value],
          }))}
          selectedValue={selectedSegment}
          onSelect={segment => navigation.setParams({segment})}
        />
      </View>
      <NotificationPrompt />
      {selectedSegment === 'activity' ? <ActivityList /> : <ConversationList />}
    </Screen>
  );
}

import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {getProfileOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostGridSkeleton} from '../../components/post/PostGridTile';
import {QueryView} from '../../components/states/QueryView';
import {MenuButton} from '../../components/ui/MenuButton';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useBlockAction} from '../../hooks/useBlockAction';
import {useSendTokensAction} from '../../hooks/useSendTokensAction';
import type {RootScreenProps} from '../../navigation/types';
import {createReportAction} from '../../stores/reportStore';
import {OwnTiles} from './OwnTiles';
import {ProfilePosts, ProfileProjects} from './ProfileLists';
import {ProfilePanel, ProfilePanelSkeleton} from './ProfilePanel';

const SEGMENTS = ['posts', 'projects'] as const;

export function ProfileScreen({navigation, route}: RootScreenProps<'Profile'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {userId} = route.params;
  const isOwn = useAccount().id === userId;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('posts');
  const profileQuery = useQuery(getProfileOptions({path: {userId}}));
  const createSendTokensAction = useSendTokensAction();
  const createBlockAction = useBlockAction(navigation.goBack);
  const otherUser = isOwn ? undefined : profileQuery.data;
  const isUnavailable = !profileQuery.data && (profileQuery.isError || profileQuery.isPaused);
  const List = segment === 'posts' ? ProfilePosts : ProfileProjects;

  const content = (
    <QueryView
      query={profileQuery}
      skeleton={
        <>
          <ProfilePanelSkeleton />
          <PostGridSkeleton />
        </>
      }>
      {profile => (
        <List
          userId={userId}
          isOwn={isOwn}
          onRefresh={() => profileQuery.refetch()}
          header={
            <>
              <ProfilePanel profile={profile} isOwn={isOwn} />
              <View style={tw`px-4 pb-3`}>
                <SegmentedControl
                  label={profile.displayName}
                  options={SEGMENTS.map(value => ({
                    value,
                    label: t(`profile.segments.${value}`),
                  }))}
                  selectedValue={segment}
                  onSelect={setSegment}
                />
              </View>
            </>
          }
        />
      )}
    </QueryView>
  );

  return (
    <Screen
      title={t('profile.title')}
      headerEnd={
        otherUser && (
          <MenuButton
            label={t('profile.options')}
            actions={[
              createSendTokensAction(otherUser.id),
              createReportAction('user', otherUser.id),
              createBlockAction(otherUser),
            ]}
          />
        )
      }>
      {isOwn && isUnavailable ? (
        <ScrollView contentContainerStyle={tw`gap-3 px-4 pt-3`}>
          {/* These tiles are the only way to Settings. */}
          <OwnTiles />
          {content}
        </ScrollView>
      ) : (
        content
      )}
    </Screen>
  );
}

import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProfileResponse} from '../../api/generated';
import {HobbyLink} from '../../components/hobby/HobbyLink';
import {ModerationNotice} from '../../components/moderation/ModerationNotice';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Avatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {FollowButton} from '../../components/user/FollowButton';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useOpenConversation} from '../../hooks/useOpenConversation';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatCompactCount} from '../../utils/numbers';
import {OwnTiles} from './OwnTiles';

export function ProfilePanel({profile, isOwn}: {profile: ProfileResponse; isOwn: boolean}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const account = useAccount();
  const {id: userId, shop} = profile;
  const conversationMutation = useOpenConversation(conversationId =>
    navigation.navigate('Conversation', {conversationId}, {pop: true}),
  );

  return (
    <View style={tw`gap-3 px-4 pb-3`}>
      {isOwn && <ModerationNotice state={account.moderationState} isProfile />}
      <Card style={tw`px-4 pt-4`}>
        <View style={tw`flex-row items-center gap-3.5`}>
          <Avatar user={profile} size={78} />
          <View style={tw`flex-1`}>
            <Text role="heading" variant="profileName">
              {profile.displayName}
            </Text>
            <Text variant="handle" color="muted" style={tw`text-base`}>
              @{profile.handle}
            </Text>
          </View>
        </View>
        {profile.bio !== '' && <Text style={tw`mt-3`}>{profile.bio}</Text>}
        <HorizontalScroll style={tw`-mx-4`} contentContainerStyle={tw`gap-1.5 px-4 py-3`}>
          {profile.hobbies.map(hobby => (
            <HobbyLink key={hobby.id} hobby={hobby} />
          ))}
        </HorizontalScroll>
        {isOwn ? (
          <Button
            variant="secondary"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <View style={tw`flex-row gap-2`}>
            <View style={tw`flex-1`}>
              <FollowButton user={profile} isCompact={false} />
            </View>
            <Button
              variant="secondary"
              label={t('profile.message')}
              isBusy={conversationMutation.isPending}
              onPress={() => conversationMutation.mutate(userId)}
              style={tw`flex-1`}
            />
          </View>
        )}
        <View style={tw`mt-3 flex-row border-t border-border`}>
          <View accessible style={tw`flex-1`}>
            <Statistic
              count={profile.postCount}
              label={t('profile.postsLabel', {count: profile.postCount})}
            />
          </View>
          <Touchable onPress={() => navigation.push('Followers', {userId})} style={tw`flex-1`}>
            <Statistic
              count={profile.followerCount}
              label={t('profile.followersLabel', {count: profile.followerCount})}
            />
          </Touchable>
          <Touchable onPress={() => navigation.push('Following', {userId})} style={tw`flex-1`}>
            <Statistic count={profile.followingCount} label={t('profile.following')} />
          </Touchable>
        </View>
      </Card>
      {shop && !isOwn && (
        <ListGroup>
          <ListRow
            icon={Store}
            label={t('profile.visitShop', {name: shop.name})}
            onPress={() => navigation.push('Shop', {shopId: shop.id})}
          />
        </ListGroup>
      )}
      {isOwn && <OwnTiles />}
    </View>
  );
}

function Statistic({count, label}: {count: number; label: string}) {
  const {tw} = useTheme();
  return (
    <View style={tw`items-center py-3`}>
      <Text variant="heading">{formatCompactCount(count)}</Text>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function ProfilePanelSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton>
      <Card style={tw`mx-4 my-3 gap-4 p-4`}>
        <View style={tw`flex-row items-center gap-3.5`}>
          <SkeletonBlock style={tw`size-19.5`} />
          <SkeletonBlock style={tw`h-5 w-36`} />
        </View>
        <SkeletonBlock style={tw`h-3`} />
        <SkeletonBlock style={tw`h-3 w-2/3`} />
        <SkeletonBlock style={tw`h-28 rounded-xl`} />
      </Card>
    </Skeleton>
  );
}

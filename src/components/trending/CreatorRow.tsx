import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listSuggestedCreatorsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Avatar} from '../ui/Avatar';
import {Card} from '../ui/Card';
import {HorizontalScroll} from '../ui/HorizontalScroll';
import {SectionHeader} from '../ui/SectionHeader';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {FollowButton} from '../user/FollowButton';

/** Creators from the member's hobbies. The row is optional, so it has no loading or error state. */
export function CreatorRow() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const creators = useQuery(listSuggestedCreatorsOptions()).data?.items ?? [];

  if (creators.length === 0) {
    return null;
  }
  return (
    <View style={tw`mb-3`}>
      <SectionHeader title={t('trending.creators')} />
      <HorizontalScroll>
        {creators.map(creator => (
          <Card key={creator.id} style={tw`w-40 gap-1 px-3 pb-2 pt-4`}>
            <Touchable
              onPress={() => navigation.push('Profile', {userId: creator.id})}
              style={tw`grow items-center`}>
              <Avatar user={creator} size={64} />
              <Text variant="name" numberOfLines={1} style={tw`mt-2`}>
                {creator.displayName}
              </Text>
              <Text variant="secondary" color="muted" numberOfLines={2} style={tw`text-center`}>
                {creator.bio || `@${creator.handle}`}
              </Text>
            </Touchable>
            <FollowButton user={creator} isCompact />
          </Card>
        ))}
      </HorizontalScroll>
    </View>
  );
}

import {Image} from 'expo-image';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {HobbyTrendResponse} from '../../api/generated';
import {Emoji} from '../../components/ui/Emoji';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';

export function HobbyTrendCard({
  trend: {hobby, coverUrl, growthRatio, postCount},
}: {
  trend: HobbyTrendResponse;
}) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {LinearGradient} = useServices();
  const navigation = useStackNavigation();

  return (
    <Touchable
      onPress={() => navigation.push('Hobby', {hobbyId: hobby.id})}
      style={tw`min-h-43 min-w-35 justify-end overflow-hidden rounded-2xl bg-accentTint`}>
      {coverUrl ? (
        <Image aria-hidden source={coverUrl} style={tw`absolute inset-0`} />
      ) : (
        <View style={tw`absolute top-7 self-center`}>
          <Emoji symbol={hobby.emoji} size={52} />
        </View>
      )}
      <View style={tw`p-3 pt-14`}>
        <LinearGradient
          colors={[colors.clearScrim, colors.scrim, colors.scrim]}
          style={tw`absolute inset-0`}
        />
        <Text variant="name" color="onScrim">
          {hobby.name}
        </Text>
        <View style={tw`flex-row items-center gap-1`}>
          {growthRatio !== null && <Icon icon={TrendingUp} size={14} color="onScrim" />}
          <Text variant="secondary" color="onScrim" style={tw`shrink`}>
            {growthRatio === null
              ? t('post.count', {count: postCount})
              : t('trending.growth', {ratio: growthRatio})}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CollectionResponse} from '../../api/generated';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';

export function CollectionCard({collection}: {collection: CollectionResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Touchable
      onPress={() => navigation.push('Collection', {collectionId: collection.id})}
      style={tw`mx-4 mb-3`}>
      <Card>
        <View aria-hidden style={tw`flex-row gap-0.5`}>
          {collection.coverUrls.map(url => (
            <Image key={url} source={url} style={tw`h-24 flex-1 bg-fill`} />
          ))}
        </View>
        <View style={tw`p-3`}>
          <Text variant="name">{collection.title}</Text>
          <Text variant="secondary" color="muted">
            {t('collections.summary', {count: collection.postCount})}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

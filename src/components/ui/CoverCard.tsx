import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Card} from './Card';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CoverCardProps {
  coverUrls: string[];
  title: string;
  detail: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A list's card for a group of posts, under a strip of their photos. */
export function CoverCard({coverUrls, title, detail, trailing, onPress}: CoverCardProps) {
  const {tw} = useTheme();
  return (
    <Touchable onPress={onPress} style={tw`mx-4 mb-3`}>
      <Card>
        <View aria-hidden style={tw`flex-row gap-0.5`}>
          {coverUrls.map(url => (
            <Image key={url} source={url} style={tw`h-28 flex-1 bg-fill`} />
          ))}
        </View>
        <View style={tw`flex-row items-center gap-2 p-3`}>
          <View style={tw`flex-1`}>
            <Text variant="name">{title}</Text>
            <Text variant="secondary" color="muted">
              {detail}
            </Text>
          </View>
          {trailing}
        </View>
      </Card>
    </Touchable>
  );
}

import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Card} from '../ui/Card';
import {Skeleton, SkeletonBlock} from './Skeleton';

const CARD_COUNT = 4;

export function CardGridSkeleton({imageAspectRatio}: {imageAspectRatio: number}) {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`flex-row flex-wrap px-2.5`}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <View key={index} style={tw`w-1/2 px-1.5 pb-3`}>
          <Card>
            <SkeletonBlock style={[tw`rounded-none`, {aspectRatio: imageAspectRatio}]} />
            <View style={tw`gap-2.5 p-3`}>
              <SkeletonBlock style={tw`h-3`} />
              <SkeletonBlock style={tw`h-3 w-2/3`} />
              <SkeletonBlock style={tw`h-3 w-1/3`} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

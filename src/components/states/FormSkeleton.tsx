import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Skeleton, SkeletonBlock} from './Skeleton';

export function FormSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-5`}>
      {['h-12', 'h-24', 'h-12'].map((heightClass, index) => (
        <View key={index} style={tw`gap-2`}>
          <SkeletonBlock style={tw`h-3 w-24 bg-border`} />
          <SkeletonBlock style={tw`rounded-xl bg-card ${heightClass}`} />
        </View>
      ))}
    </Skeleton>
  );
}

import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {RowCard} from '../ui/RowCard';
import {Skeleton, SkeletonBlock} from './Skeleton';

export function RowListSkeleton({rowCount = 6}: {rowCount?: number}) {
  const {tw} = useTheme();
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <RowCard key={index}>
          <SkeletonBlock style={tw`size-11`} />
          <View style={tw`gap-2.5`}>
            <SkeletonBlock style={tw`h-3 w-40`} />
            <SkeletonBlock style={tw`h-3 w-24`} />
          </View>
        </RowCard>
      ))}
    </Skeleton>
  );
}

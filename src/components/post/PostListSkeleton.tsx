import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Skeleton, SkeletonBlock} from '../states/Skeleton';
import {Card} from '../ui/Card';

export function PostListSkeleton() {
  return (
    <Skeleton>
      <PostCardSkeleton />
      <PostCardSkeleton />
    </Skeleton>
  );
}

function PostCardSkeleton() {
  const {tw} = useTheme();
  return (
    <Card style={tw`mb-3`}>
      <View style={tw`gap-2.5 p-3`}>
        <View style={tw`flex-row items-center gap-2.5`}>
          <SkeletonBlock style={tw`size-11`} />
          <View style={tw`gap-2.5`}>
            <SkeletonBlock style={tw`h-3 w-36`} />
            <SkeletonBlock style={tw`h-3 w-22`} />
          </View>
        </View>
        <SkeletonBlock style={tw`h-3`} />
        <SkeletonBlock style={tw`h-3 w-2/3`} />
      </View>
      <SkeletonBlock style={tw`h-75 rounded-none`} />
      <SkeletonBlock style={tw`m-3 h-5 w-14`} />
    </Card>
  );
}

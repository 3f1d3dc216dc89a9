import {useTheme} from '../../context/ThemeContext';
import {Card} from '../ui/Card';
import {RowListSkeleton} from './RowListSkeleton';
import {Skeleton, SkeletonBlock} from './Skeleton';

/** A large card above a few rows. */
export function SummarySkeleton() {
  const {tw} = useTheme();
  return (
    <>
      <Skeleton>
        <Card style={tw`mx-4 my-3 gap-3 p-4`}>
          <SkeletonBlock style={tw`h-3 w-1/3`} />
          <SkeletonBlock style={tw`h-8 w-1/2`} />
          <SkeletonBlock style={tw`h-20 rounded-xl`} />
        </Card>
      </Skeleton>
      <RowListSkeleton rowCount={3} />
    </>
  );
}

import {Skeleton, SkeletonBlock} from '../../../components/states/Skeleton';
import {useTheme} from '../../../context/ThemeContext';

const BUBBLE_CLASSES = [
  'h-16 w-3/5',
  'h-11 w-2/5 self-end',
  'h-11 w-1/2',
  'h-20 w-2/3 self-end',
  'h-11 w-2/5',
];

export function MessageListSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`flex-1 justify-end gap-2 p-4`}>
      {BUBBLE_CLASSES.map(classes => (
        <SkeletonBlock key={classes} style={tw`rounded-2xl bg-border ${classes}`} />
      ))}
    </Skeleton>
  );
}

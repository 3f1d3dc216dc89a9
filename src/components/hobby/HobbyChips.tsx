import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {HobbyResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {EmptyState} from '../states/EmptyState';
import {Skeleton, SkeletonBlock} from '../states/Skeleton';
import {Chip} from '../ui/Chip';
import {Emoji} from '../ui/Emoji';
import {Icon} from '../ui/Icon';

const SKELETON_CHIP_WIDTHS = [110, 104, 98, 132, 150, 106, 144, 118, 136, 128, 158, 122];

interface HobbyChipsProps {
  hobbies: HobbyResponse[];
  selectedIds: number[];
  role: 'checkbox' | 'radio';
  onPress: (hobbyId: number) => void;
}

export function HobbyChips({hobbies, selectedIds, role, onPress}: HobbyChipsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (hobbies.length === 0) {
    return (
      <EmptyState
        emoji="🔍"
        title={t('hobbies.noResultsTitle')}
        message={t('hobbies.noResultsMessage')}
      />
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {hobbies.map(hobby => {
        const isSelected = selectedIds.includes(hobby.id);
        return (
          <Chip
            key={hobby.id}
            role={role}
            label={hobby.name}
            isSelected={isSelected}
            onPress={() => onPress(hobby.id)}
            leading={<Emoji symbol={hobby.emoji} size={15} />}
            trailing={isSelected && <CheckBadge />}
          />
        );
      })}
    </View>
  );
}

/** It overlaps the chip's corner, so that a selection does not reflow the chips. */
function CheckBadge() {
  const {tw} = useTheme();
  return (
    <View
      style={tw`absolute -top-px end-0 size-4 items-center justify-center rounded-full bg-accent`}>
      <Icon icon={Check} size={12} color="onAccent" />
    </View>
  );
}

export function HobbyChipsSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`flex-row flex-wrap gap-2 px-4`}>
      {SKELETON_CHIP_WIDTHS.map(width => (
        <SkeletonBlock key={width} style={[tw`h-11 bg-border`, {width}]} />
      ))}
    </Skeleton>
  );
}

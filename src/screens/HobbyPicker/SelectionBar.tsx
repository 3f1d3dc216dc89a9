import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {HobbySelection} from './useHobbySelection';

export function SelectionBar({selection}: {selection: HobbySelection}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const total = selection.selectedIds.length;

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View aria-live="polite" style={tw`flex-1`}>
        <Text variant="bodyStrong">{t('hobbies.selectedCount', {total})}</Text>
        <Text variant="secondary" color="muted">
          {t(total === 0 ? 'hobbies.emptySelectionHint' : 'hobbies.selectionHint')}
        </Text>
      </View>
      <Button
        label={t('common.save')}
        isBusy={selection.isSaving}
        disabled={total === 0 || !isOnline}
        onPress={selection.saveSelection}
        style={tw`w-2/5`}
      />
    </View>
  );
}

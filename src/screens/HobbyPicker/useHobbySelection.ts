import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_HOBBY_COUNT} from '../../config/limits';
import {useAccount} from '../../hooks/useAccount';
import {useSaveHobbies} from '../../hooks/useSaveHobbies';
import {showToast} from '../../stores/toastStore';

export interface HobbySelection {
  selectedIds: number[];
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  toggleHobby: (hobbyId: number) => void;
  saveSelection: () => void;
}

export function useHobbySelection(): HobbySelection {
  const {t} = useTranslation();
  const savedIds = useAccount().hobbies.map(hobby => hobby.id);
  const [selectedIds, setSelectedIds] = useState(savedIds);
  const saveMutation = useSaveHobbies();

  function toggleHobby(hobbyId: number) {
    if (selectedIds.includes(hobbyId)) {
      setSelectedIds(selectedIds.filter(id => id !== hobbyId));
    } else if (selectedIds.length < MAX_HOBBY_COUNT) {
      setSelectedIds([...selectedIds, hobbyId]);
    } else {
      showToast(t('hobbies.limitReached', {limit: MAX_HOBBY_COUNT}));
    }
  }

  return {
    selectedIds,
    hasChanges: selectedIds.join() !== savedIds.join(),
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    toggleHobby,
    saveSelection: () => saveMutation.mutate(selectedIds),
  };
}

import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getFeedQueryKey, setHobbiesMutation} from '../../api/generated/@tanstack/react-query.gen';
import {MAX_HOBBY_COUNT} from '../../config/limits';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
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
  const queryClient = useQueryClient();
  const setAccount = useSetAccount();
  const savedIds = useAccount().hobbies.map(hobby => hobby.id);
  const [selectedIds, setSelectedIds] = useState(savedIds);
  const saving = useMutation({
    ...setHobbiesMutation(),
    onSuccess: account => {
      setAccount(account);
      queryClient.resetQueries({queryKey: getFeedQueryKey()});
    },
  });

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
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    toggleHobby,
    saveSelection: () => saving.mutate({body: {hobbyIds: selectedIds}}),
  };
}

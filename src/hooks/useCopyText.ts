import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';

import {useServices} from '../context/ServicesContext';
import {showToast} from '../stores/toastStore';

export function useCopyText(): (text: string) => void {
  const {copyText} = useServices();
  return useMutation({
    mutationFn: (text: string) => copyText(text),
    onSuccess: () => showToast(t('common.copied')),
  }).mutate;
}

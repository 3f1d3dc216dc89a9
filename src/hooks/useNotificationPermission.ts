import {useMutation, useQuery} from '@tanstack/react-query';

import {useServices} from '../context/ServicesContext';
import {recordNotificationRequest} from '../stores/settingsStore';

/** The status is checked again when the member returns from the system's settings. */
export function useNotificationPermission() {
  const {permissions} = useServices();
  const {data: status, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: permissions.checkNotificationPermission,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: {skipPersistence: true},
  });
  const {mutate: requestPermission} = useMutation({
    mutationFn: () => permissions.requestPermission('notifications'),
    onSuccess: () => {
      recordNotificationRequest();
      refetch();
    },
  });
  return {status, requestPermission};
}

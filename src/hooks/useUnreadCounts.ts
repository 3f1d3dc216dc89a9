import {useQuery} from '@tanstack/react-query';

import {
  getUnreadActivityCountOptions,
  getUnreadMessageCountOptions,
} from '../api/generated/@tanstack/react-query.gen';

export function useUnreadCounts() {
  return {
    messages: useQuery(getUnreadMessageCountOptions()).data?.unreadCount ?? 0,
    activity: useQuery(getUnreadActivityCountOptions()).data?.unreadCount ?? 0,
  };
}

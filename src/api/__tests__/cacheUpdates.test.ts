import {applyLiveUpdate, updateCachedItem} from '../cacheUpdates';
import {createQueryClient} from '../queryClient';

it('keeps a live update when an earlier request finishes after it', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['messages'];
  const request = queryClient.fetchQuery({queryKey, queryFn: async () => ['stored']});

  await Promise.all([request, applyLiveUpdate(queryClient, queryKey, items => ['live', ...items])]);

  expect(queryClient.getQueryData(queryKey)).toEqual(['live', 'stored']);
});

it('keeps the identity of a list that an update does not change, so that effects on it do not loop', () => {
  const queryClient = createQueryClient();
  const page = queryClient.setQueryData(['posts'], {items: [{id: 'post', likeCount: 1}]});

  updateCachedItem(queryClient, 'post', {likeCount: 1});

  expect(queryClient.getQueryData(['posts'])).toBe(page);
});

import {applyLiveUpdate} from '../cacheUpdates';
import {createQueryClient} from '../queryClient';

it('keeps a live update when an earlier request finishes after it', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['messages'];
  const request = queryClient.fetchQuery({queryKey, queryFn: async () => ['stored']});

  await Promise.all([request, applyLiveUpdate(queryClient, queryKey, items => ['live', ...items])]);

  expect(queryClient.getQueryData(queryKey)).toEqual(['live', 'stored']);
});

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {t} from 'i18next';

import type {ProjectSummaryResponse} from '../../api/generated';

/** The day of the first post is day 1. */
export function getDayNumber(firstPostAt: string, postedAt: string): number {
  return differenceInCalendarDays(postedAt, firstPostAt) + 1;
}

/** Returns "4 posts over 19 days". */
export function describeProgress({
  postCount,
  firstPostAt,
  lastPostAt,
}: Pick<ProjectSummaryResponse, 'postCount' | 'firstPostAt' | 'lastPostAt'>): string {
  if (!firstPostAt || !lastPostAt) {
    return t('profile.noPostsTitle');
  }
  const posts = t('projects.postCount', {count: postCount});
  const dayCount = getDayNumber(firstPostAt, lastPostAt);
  return dayCount > 1 ? t('projects.progress', {posts, count: dayCount}) : posts;
}

import {t} from 'i18next';

import {getProject, listProjectPosts, type PostResponse} from '../../api/generated';
import {convertToCopiedPhoto} from '../../components/media/formPhotos';
import {removeTrailingHashtags} from '../../utils/textLinks';
import type {ProductValues} from './productValues';

async function listAllPosts(projectId: string): Promise<PostResponse[]> {
  const posts = [];
  let cursor: string | null | undefined;
  do {
    const {data: page} = await listProjectPosts({path: {projectId}, query: {cursor}});
    posts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return posts;
}

/** Suggests a product's values. The project's latest photo post gives the photos and the description. */
export async function loadProjectListing(projectId: string): Promise<Partial<ProductValues>> {
  const [{data: project}, posts] = await Promise.all([
    getProject({path: {projectId}}),
    listAllPosts(projectId),
  ]);
  const post = posts
    .reverse()
    .find(({status, media: [cover]}) => status === 'published' && cover && !cover.video);
  const names = project.materials.map(({name}) => name).join(', ');
  const paragraphs = [
    post && removeTrailingHashtags(post.caption),
    names && t('projects.madeWithNames', {names}),
  ];

  return {
    projectId,
    title: project.title,
    hobbyId: project.hobby.id,
    description: paragraphs.filter(Boolean).join('\n\n'),
    photos: post?.media.map(convertToCopiedPhoto) ?? [],
  };
}

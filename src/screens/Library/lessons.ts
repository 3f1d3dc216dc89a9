import type {ContentResponse, ProductContentsResponse} from '../../api/generated';

export function listPlayableLessons({
  contents,
  hasAccess,
}: ProductContentsResponse): ContentResponse[] {
  return contents.filter(
    ({durationSec, isPreview}) => durationSec !== null && (hasAccess || isPreview),
  );
}

export function findNextLesson(
  course: ProductContentsResponse,
  lessonId: string | null,
): ContentResponse | undefined {
  const lessons = listPlayableLessons(course);
  return lessons[lessons.findIndex(({id}) => id === lessonId) + 1];
}

/** The lesson that was interrupted, or else the one after the last played, or else the first. */
export function findResumeLesson(course: ProductContentsResponse): ContentResponse | undefined {
  const lessons = listPlayableLessons(course);
  const interruptedLesson = lessons.find(
    ({id, positionSec, isCompleted}) =>
      id === course.lastPlayedId && (positionSec > 0 || !isCompleted),
  );
  return interruptedLesson ?? findNextLesson(course, course.lastPlayedId) ?? lessons[0];
}

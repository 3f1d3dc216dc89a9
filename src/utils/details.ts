import {isolateDirection} from '../i18n/direction';

/** Joins the parts of a line such as "Slow Kiln · 9 lessons", without the empty ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.flatMap(detail => (detail ? isolateDirection(detail) : [])).join(' · ');
}

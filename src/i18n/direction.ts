import i18next from 'i18next';

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Stops a Latin name from reordering the right-to-left sentence around it. */
export function isolateDirection(value: string): string {
  return /[a-z]/i.test(value) && i18next.dir() === 'rtl'
    ? RIGHT_TO_LEFT_MARK + FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE
    : value;
}

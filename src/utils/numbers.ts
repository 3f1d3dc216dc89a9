import {t} from 'i18next';

const MAX_BADGE_COUNT = 99;
const COUNT_UNITS = [
  {size: 1_000_000, key: 'common.millions'},
  {size: 1_000, key: 'common.thousands'},
] as const;

/** Formats 1,250 as "1.2K". Hermes on iOS has no compact notation. */
export function formatCompactCount(count: number): string {
  const unit = COUNT_UNITS.find(({size}) => count >= size);
  if (!unit) {
    return t('common.number', {value: count});
  }
  const tenths = Math.floor((count * 10) / unit.size);
  return t(unit.key, {value: tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)});
}

export function formatByteSize(byteSize: number): string {
  const megabytes = byteSize / 1024 ** 2;
  if (megabytes < 1) {
    return t('common.kilobytes', {value: Math.ceil(byteSize / 1024)});
  }
  return megabytes < 1024
    ? t('common.megabytes', {value: megabytes})
    : t('common.gigabytes', {value: megabytes / 1024});
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatMemberCount(count: number): string {
  return t('common.memberCount', {count, total: formatCompactCount(count)});
}

// Western, Arabic-Indic, Persian, Devanagari and full-width digits, which number pads produce.
const DIGITS = '0123456789٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';

export function convertDigitsToAscii(text: string): string {
  return [...text]
    .map(character => (DIGITS.includes(character) ? DIGITS.indexOf(character) % 10 : character))
    .join('');
}

/** Returns the digits of `text` as ASCII, without any other character. */
export function extractDigits(text: string): string {
  return convertDigitsToAscii(text).replace(/\D/g, '');
}

/** Returns null unless `text` is only digits, with or without surrounding whitespace. */
export function parseWholeNumber(text: string): number | null {
  const digits = convertDigitsToAscii(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

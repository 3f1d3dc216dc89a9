import {Text} from './Text';

const LINE_HEIGHT_RATIO = 1.25;

/** A decorative emoji, which screen readers skip. */
export function Emoji({symbol, size}: {symbol: string; size: number}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{fontSize: size, lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO)}}>
      {symbol}
    </Text>
  );
}

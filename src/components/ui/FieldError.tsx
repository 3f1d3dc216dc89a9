import {Text} from './Text';

export function FieldError({message}: {message: string | null | undefined}) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  ) : null;
}

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from './Text';

export function FieldError({message}: {message: string | null | undefined}) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  ) : null;
}

/** A field's error, or else its hint. */
export function FieldNote({hint, error}: {hint?: string; error?: string | null}) {
  return hint && !error ? (
    <Text variant="secondary" color="muted">
      {hint}
    </Text>
  ) : (
    <FieldError message={error} />
  );
}

import {useTheme} from '../../context/ThemeContext';
import {useDebouncedSearchText, useUserSearchQuery} from '../../hooks/useSearchQueries';
import {completeTrailingMention, getTrailingMention} from '../../utils/textLinks';
import {Avatar} from '../ui/Avatar';
import {Chip} from '../ui/Chip';
import {HorizontalScroll} from '../ui/HorizontalScroll';

const MAX_SUGGESTION_COUNT = 8;

/** For a bottom bar: offers handles while `text` ends with an unfinished mention. */
export function MentionSuggestions({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}) {
  const {tw} = useTheme();
  const partialHandle = getTrailingMention(text);
  const users = useUserSearchQuery(useDebouncedSearchText(partialHandle)).data?.items ?? [];

  if (partialHandle === '' || users.length === 0) {
    return null;
  }
  return (
    <HorizontalScroll style={tw`-mx-4`}>
      {users.slice(0, MAX_SUGGESTION_COUNT).map(user => (
        <Chip
          key={user.id}
          label={`@${user.handle}`}
          leading={<Avatar user={user} size={24} />}
          onPress={() => onChange(completeTrailingMention(text, user.handle))}
        />
      ))}
    </HorizontalScroll>
  );
}

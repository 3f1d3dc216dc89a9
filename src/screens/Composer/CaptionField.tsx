import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HighlightedTextInput} from '../../components/post/HighlightedTextInput';
import {Card} from '../../components/ui/Card';
import {CharacterCounter} from '../../components/ui/CharacterCounter';
import {FieldError} from '../../components/ui/FieldError';
import {Text} from '../../components/ui/Text';
import {MAX_CAPTION_GRAPHEMES} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';

interface CaptionFieldProps {
  caption: string;
  footnote?: string;
  error: string | undefined;
  disabled: boolean;
  onChange: (caption: string) => void;
}

export function CaptionField({caption, footnote, error, disabled, onChange}: CaptionFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={tw`gap-1.5`}>
      <Card
        style={tw.style(
          'gap-2 p-4',
          isFocused && 'border-accent',
          Boolean(error) && 'border-danger',
        )}>
        <HighlightedTextInput
          aria-label={t('composer.captionLabel')}
          placeholder={t('composer.captionPlaceholder')}
          scrollEnabled={false}
          readOnly={disabled}
          value={caption}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={tw`min-h-22`}
        />
        <View style={tw`flex-row flex-wrap justify-between`}>
          <Text variant="secondary" color="muted">
            {footnote}
          </Text>
          <CharacterCounter text={caption} limit={MAX_CAPTION_GRAPHEMES} />
        </View>
      </Card>
      <FieldError message={error} />
    </View>
  );
}

import type {FormikProps} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {TextField} from '../../components/ui/TextField';
import {MentionSuggestions} from '../../components/user/MentionSuggestions';
import {MAX_THREAD_BODY_GRAPHEMES, MAX_THREAD_TITLE_GRAPHEMES} from '../../config/limits';
import type {ThreadContent} from '../../stores/threadDraftStore';
import {getTextFieldProps} from '../../utils/forms';

export function ThreadFields({form}: {form: FormikProps<ThreadContent>}) {
  const {t} = useTranslation();
  const bodyInputRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        {...getTextFieldProps(form, 'title')}
        label={t('threads.titleLabel')}
        placeholder={t('threads.titlePlaceholder')}
        maxGraphemes={MAX_THREAD_TITLE_GRAPHEMES}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current?.focus()}
      />
      <TextField
        {...getTextFieldProps(form, 'body')}
        ref={bodyInputRef}
        label={t('threads.bodyLabel')}
        placeholder={t('threads.bodyPlaceholder')}
        maxGraphemes={MAX_THREAD_BODY_GRAPHEMES}
        multiline
        isTall
      />
      <MentionSuggestions text={form.values.body} onChange={form.handleChange('body')} />
    </>
  );
}

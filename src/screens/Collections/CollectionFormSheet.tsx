import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import type {CollectionRequest, CollectionResponse} from '../../api/generated';
import {FormSheet} from '../../components/ui/FormSheet';
import {TextField} from '../../components/ui/TextField';
import {
  MAX_COLLECTION_DESCRIPTION_GRAPHEMES,
  MAX_COLLECTION_TITLE_GRAPHEMES,
} from '../../config/limits';
import {omitValidFields, validateTextLength} from '../../utils/validation';
import {invalidateCollection} from './collectionCache';

interface CollectionFormSheetProps {
  heading: string;
  isVisible: boolean;
  initialValues: Required<CollectionRequest>;
  saveCollection: (values: CollectionRequest) => Promise<{data: CollectionResponse}>;
  onClose: () => void;
}

export function CollectionFormSheet({
  heading,
  isVisible,
  initialValues,
  saveCollection,
  onClose,
}: CollectionFormSheetProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const saveMutation = useMutation({
    mutationFn: saveCollection,
    meta: {hasInlineError: true},
    onSuccess: ({data}) => invalidateCollection(queryClient, data.id),
  });
  const form = useFormik({
    initialValues,
    enableReinitialize: true,
    validate: ({title, description}) =>
      omitValidFields({
        title: validateTextLength(title, MAX_COLLECTION_TITLE_GRAPHEMES),
        description: validateTextLength(description, MAX_COLLECTION_DESCRIPTION_GRAPHEMES),
      }),
    onSubmit: (values, {resetForm}) =>
      saveMutation.mutate(values, {
        onSuccess: () => {
          resetForm();
          onClose();
        },
      }),
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title={heading}
      submitLabel={t('common.save')}
      mutation={saveMutation}
      disabled={form.values.title.trim() === ''}
      onSubmit={form.handleSubmit}
      onClose={onClose}>
      <TextField
        label={t('collections.titleLabel')}
        value={form.values.title}
        error={form.errors.title}
        maxGraphemes={MAX_COLLECTION_TITLE_GRAPHEMES}
        onChangeText={form.handleChange('title')}
      />
      <TextField
        label={t('collections.descriptionLabel')}
        value={form.values.description}
        error={form.errors.description}
        maxGraphemes={MAX_COLLECTION_DESCRIPTION_GRAPHEMES}
        multiline
        onChangeText={form.handleChange('description')}
      />
    </FormSheet>
  );
}

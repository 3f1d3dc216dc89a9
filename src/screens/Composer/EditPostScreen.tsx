import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {Image} from 'expo-image';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {updateCachedItem} from '../../api/cacheUpdates';
import {getPost, type PostResponse, updatePost, type UpdatePostRequest} from '../../api/generated';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {Screen} from '../../components/layout/Screen';
import {AltTextField} from '../../components/media/AltTextField';
import {reloadProjects} from '../../components/project/projectCache';
import {Button} from '../../components/ui/Button';
import {MentionSuggestions} from '../../components/user/MentionSuggestions';
import {MAX_ALT_TEXT_GRAPHEMES, MAX_CAPTION_GRAPHEMES} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {FORM_QUERY_OPTIONS, requireValue} from '../../utils/forms';
import {validateTextLength} from '../../utils/validation';
import {CaptionField} from './CaptionField';
import {PostLinkFields, type PostLinks} from './PostLinkFields';

export function EditPostScreen({route}: RootScreenProps<'EditPost'>) {
  const {t} = useTranslation();
  const query = useQuery({
    queryKey: ['editedPost', route.params],
    queryFn: async () => (await getPost({path: route.params})).data,
    ...FORM_QUERY_OPTIONS,
  });

  return query.data ? (
    <EditPostForm post={query.data} />
  ) : (
    <LoadingScreen title={t('post.edit')} query={query} />
  );
}

type PostValues = PostLinks & Pick<UpdatePostRequest, 'caption' | 'altTexts'>;

function EditPostForm({post}: {post: PostResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const initialProductId = post.product?.id ?? null;
  const saveMutation = useMutation({
    mutationFn: ({hobbyId, productId, ...fields}: PostValues) =>
      updatePost({
        path: {postId: post.id},
        body: {
          ...fields,
          hobbyId: requireValue(hobbyId),
          // `post` omits a product that is unlisted for now. Leaving the field out keeps that link.
          productId: productId === initialProductId ? undefined : productId,
        },
      }),
    onSuccess: ({data}) => {
      updateCachedItem(queryClient, post.id, data);
      reloadProjects(queryClient);
    },
  });
  const form = useFormik<PostValues>({
    initialValues: {
      caption: post.caption,
      hobbyId: post.hobby.id,
      projectId: post.project?.id ?? null,
      productId: initialProductId,
      altTexts: post.media.map(item => item.altText),
    },
    onSubmit: values => saveMutation.mutate(values),
  });
  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});

  const {caption, altTexts} = form.values;
  const captionError =
    post.media.length === 0 && caption.trim() === ''
      ? t('composer.captionRequired')
      : validateTextLength(caption, MAX_CAPTION_GRAPHEMES);
  const isValid =
    !captionError && !altTexts.some(text => validateTextLength(text, MAX_ALT_TEXT_GRAPHEMES));

  return (
    <Screen
      title={t('post.edit')}
      offlineMessage={t('common.formOffline')}
      bottomBar={
        <View style={tw`gap-2`}>
          <MentionSuggestions text={caption} onChange={form.handleChange('caption')} />
          <Button
            label={t('common.save')}
            isBusy={saveMutation.isPending}
            disabled={!isOnline || !isValid}
            onPress={form.handleSubmit}
          />
        </View>
      }>
      <FormScrollView>
        <CaptionField
          caption={caption}
          error={captionError}
          disabled={saveMutation.isPending}
          onChange={form.handleChange('caption')}
        />
        <PostLinkFields
          values={form.values}
          disabled={saveMutation.isPending}
          onChange={changes => form.setValues(values => ({...values, ...changes}))}
        />
        {post.media.map((item, index) => (
          <View key={item.key} style={tw`flex-row gap-3`}>
            <Image
              aria-hidden
              source={item.image?.smallUrl}
              style={tw`mt-6 size-24 rounded-xl bg-fill`}
            />
            <View style={tw`flex-1`}>
              <AltTextField
                altText={altTexts[index] ?? ''}
                onChange={text => form.setFieldValue(`altTexts.${index}`, text)}
              />
            </View>
          </View>
        ))}
      </FormScrollView>
    </Screen>
  );
}

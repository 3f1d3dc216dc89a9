import {useMutation, useQueryClient} from '@tanstack/react-query';
import {type FormikErrors, useFormik} from 'formik';
import {t} from 'i18next';

import {deleteAvatar, updateProfile, type UpdateProfileRequest} from '../../api/generated';
import {HANDLE_RULES, MAX_BIO_GRAPHEMES, MAX_DISPLAY_NAME_GRAPHEMES} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {LocalFile} from '../../services/types';
import {showToast} from '../../stores/toastStore';
import {showSaveError, submitWith} from '../../utils/forms';
import {omitValidFields, validateRequiredText, validateTextLength} from '../../utils/validation';
import {saveAvatar} from './saveAvatar';

export type AvatarChange = {type: 'keep'} | {type: 'remove'} | {type: 'replace'; photo: LocalFile};

interface ProfileValues extends UpdateProfileRequest {
  avatarChange: AvatarChange;
}

function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '');
}

function isValidHandle(handle: string): boolean {
  const {pattern, minLength, maxLength} = HANDLE_RULES;
  return (
    new RegExp(pattern).test(handle) && handle.length >= minLength && handle.length <= maxLength
  );
}

function validateProfile({displayName, handle, bio}: ProfileValues): FormikErrors<ProfileValues> {
  return omitValidFields({
    displayName: validateRequiredText(
      displayName,
      MAX_DISPLAY_NAME_GRAPHEMES,
      t('account.nameRequired'),
    ),
    handle: isValidHandle(normalizeHandle(handle))
      ? undefined
      : t('account.handleRules', HANDLE_RULES),
    bio: validateTextLength(bio, MAX_BIO_GRAPHEMES),
  });
}

export function useProfileForm() {
  const {displayName, handle, bio} = useAccount();
  const setAccount = useSetAccount();
  const {fileUploader} = useServices();
  const queryClient = useQueryClient();

  async function saveProfile({avatarChange, ...profile}: ProfileValues) {
    setAccount(
      (await updateProfile({body: {...profile, handle: normalizeHandle(profile.handle)}})).data,
    );
    if (avatarChange.type === 'replace') {
      setAccount(await saveAvatar(fileUploader, avatarChange.photo));
    } else if (avatarChange.type === 'remove') {
      setAccount((await deleteAvatar()).data);
    }
  }

  const saveMutation = useMutation({
    mutationFn: saveProfile,
    meta: {hasInlineError: true},
    onSuccess: () => {
      // Any cached response can contain the previous name or avatar.
      queryClient.invalidateQueries();
      showToast(t('account.profileSaved'));
    },
    onError: (error): void => showSaveError(form, error),
  });

  const form = useFormik<ProfileValues>({
    initialValues: {displayName, handle, bio, avatarChange: {type: 'keep'}},
    validate: validateProfile,
    onSubmit: submitWith(saveMutation),
  });

  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});
  return form;
}

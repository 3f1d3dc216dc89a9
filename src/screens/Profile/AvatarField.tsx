import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {preparePhoto} from '../../api/uploads';
import {Avatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useMediaAccess} from '../../hooks/useMediaAccess';
import type {AvatarChange} from './useProfileForm';

interface AvatarFieldProps {
  displayName: string;
  change: AvatarChange;
  onChange: (change: AvatarChange) => void;
}

function getPreviewUrl(change: AvatarChange, currentUrl: string | null): string | null {
  if (change.type === 'replace') {
    return change.photo.uri;
  }
  return change.type === 'keep' ? currentUrl : null;
}

export function AvatarField({displayName, change, onChange}: AvatarFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const account = useAccount();
  const {imageResizer} = useServices();
  const {pickPhotos} = useMediaAccess();
  const avatarUrl = getPreviewUrl(change, account.avatarUrl);
  const pendingStatus = change.type === 'keep' ? account.pendingAvatar?.status : undefined;

  const pickMutation = useMutation({
    mutationFn: async () => {
      const [uri] = await pickPhotos(1);
      if (uri) {
        onChange({type: 'replace', photo: await preparePhoto(imageResizer, uri)});
      }
    },
  });

  return (
    <Card style={tw`items-center gap-2 p-4`}>
      <Avatar user={{displayName, avatarUrl}} size={96} />
      <View style={tw`flex-row flex-wrap justify-center gap-x-2`}>
        <Button
          isCompact
          variant="tinted"
          label={t(avatarUrl ? 'account.changePhoto' : 'account.addPhoto')}
          isBusy={pickMutation.isPending}
          onPress={pickMutation.mutate}
        />
        {avatarUrl !== null && (
          <Button
            isCompact
            variant="secondary"
            label={t('account.removePhoto')}
            onPress={() => onChange({type: 'remove'})}
          />
        )}
      </View>
      {(pendingStatus === 'processing' || pendingStatus === 'held') && (
        <Text variant="secondary" color="muted" style={tw`text-center`}>
          {t(pendingStatus === 'held' ? 'account.avatarUnderReview' : 'account.avatarProcessing')}
        </Text>
      )}
    </Card>
  );
}

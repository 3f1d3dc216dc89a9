import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {exportImportTemplate} from '../../api/downloads';
import {ApiError, getErrorMessage} from '../../api/errors';
import {previewImport} from '../../api/generated';
import {uploadMedia} from '../../api/uploads';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {MAX_IMPORT_BYTES} from '../../config/commerceLimits';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {LocalDocument} from '../../services/types';
import {ImportPreview, type PreviewedFile} from './ImportPreview';

export function ImportScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {pickDocument, fileUploader} = useServices();

  const previewMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: async (file: LocalDocument): Promise<PreviewedFile> => {
      if (file.byteSize === 0 || file.byteSize > MAX_IMPORT_BYTES) {
        const code = file.byteSize === 0 ? 'import_header_missing' : 'import_too_large';
        throw new ApiError(code, `Expected 1 to ${MAX_IMPORT_BYTES} bytes, got ${file.byteSize}`);
      }
      const key = await uploadMedia(fileUploader, 'file', file);
      return {key, name: file.name, summary: (await previewImport({body: {key}})).data};
    },
  });
  const {mutate: chooseFile} = useMutation({
    mutationFn: () => pickDocument(),
    onSuccess: file => file && previewMutation.mutate(file),
  });

  if (previewMutation.data) {
    return <ImportPreview file={previewMutation.data} onChooseFile={chooseFile} />;
  }
  return (
    <Screen
      title={t('productImport.title')}
      bottomBar={
        <View style={tw`gap-3`}>
          {previewMutation.error && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              title={t('productImport.failedTitle', {name: previewMutation.variables.name})}
              message={getErrorMessage(previewMutation.error)}
            />
          )}
          <Button
            icon={FileUp}
            label={t('productImport.chooseFile')}
            isBusy={previewMutation.isPending}
            disabled={!isOnline}
            onPress={chooseFile}
          />
        </View>
      }>
      <ImportInstructions />
    </Screen>
  );
}

function ImportInstructions() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {exportFile} = useServices();
  const templateMutation = useMutation({mutationFn: () => exportImportTemplate(exportFile)});

  return (
    <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
      <Text role="heading" variant="title">
        {t('productImport.heading')}
      </Text>
      <Text color="muted">{t('productImport.introduction')}</Text>
      <Card style={tw`gap-1 p-4`}>
        <Text role="heading" variant="heading">
          {t('productImport.etsyTitle')}
        </Text>
        <Text color="muted">{t('productImport.etsySteps')}</Text>
      </Card>
      <Card style={tw`gap-1 p-4`}>
        <Text role="heading" variant="heading">
          {t('productImport.templateTitle')}
        </Text>
        <Text color="muted">{t('productImport.templateSteps')}</Text>
        <Button
          isCompact
          variant="tinted"
          icon={Download}
          label={t('productImport.getTemplate')}
          isBusy={templateMutation.isPending}
          onPress={templateMutation.mutate}
          style={tw`mt-1 self-start`}
        />
      </Card>
      <Text variant="secondary" color="muted">
        {t('productImport.limits')}
      </Text>
    </ScrollView>
  );
}

import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {reloadProducts} from '../../api/commerceCache';
import {importProducts, type ImportSummaryResponse} from '../../api/generated';
import {HobbyField} from '../../components/hobby/HobbyField';
import {Screen} from '../../components/layout/Screen';
import {BarNotice} from '../../components/ui/BarNotice';
import {Button} from '../../components/ui/Button';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {IconCircle} from '../../components/ui/IconCircle';
import {ListGroup} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useDefaultHobbyId} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showToast} from '../../stores/toastStore';
import {getHobbyFieldProps, requireValue, submitWith} from '../../utils/forms';
import {omitValidFields, validateHobby} from '../../utils/validation';
import {ImportRow} from './ImportRow';

const COUNT_NAMES = ['newCount', 'duplicateCount', 'invalidCount'] as const;

export interface PreviewedFile {
  key: string;
  name: string;
  summary: ImportSummaryResponse;
}

interface ImportPreviewProps {
  file: PreviewedFile;
  onChooseFile: () => void;
}

export function ImportPreview({file, onChooseFile}: ImportPreviewProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const defaultHobbyId = useDefaultHobbyId();
  const {rows, currency, newCount, duplicateCount, invalidCount} = file.summary;
  const unlistedRowCount = newCount + duplicateCount + invalidCount - rows.length;

  const importMutation = useMutation({
    mutationFn: ({hobbyId}: {hobbyId: number | null}) =>
      importProducts({body: {key: file.key, hobbyId: requireValue(hobbyId)}}),
    onSuccess: ({data}) => {
      reloadProducts(queryClient);
      showToast(t('productImport.done', {count: data.newCount}));
    },
  });
  const form = useFormik<{hobbyId: number | null}>({
    initialValues: {hobbyId: defaultHobbyId},
    validate: ({hobbyId}) => omitValidFields({hobbyId: validateHobby(hobbyId)}),
    onSubmit: submitWith(importMutation),
  });
  useEditorExit({
    hasChanges: false,
    isSaved: importMutation.isSuccess,
    openResult: () => navigation.popTo('SellerDashboard', {segment: 'products'}),
  });

  return (
    <Screen
      title={t('productImport.title')}
      bottomBar={
        newCount > 0 ? (
          <View style={tw`gap-3`}>
            <HobbyField {...getHobbyFieldProps(form)} />
            <Button
              label={t('productImport.submit', {count: newCount})}
              isBusy={form.isSubmitting}
              disabled={!isOnline}
              onPress={form.handleSubmit}
            />
          </View>
        ) : (
          <BarNotice icon={Info} message={t('productImport.nothingNew')} />
        )
      }>
      <FlatList
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        ListHeaderComponent={<FileSummary file={file} onChooseFile={onChooseFile} />}
        renderItem={({item, index}) => (
          <GroupedRow index={index} rowCount={rows.length}>
            <ImportRow row={item} currency={currency} />
          </GroupedRow>
        )}
        ListFooterComponent={
          unlistedRowCount > 0 ? (
            <Text variant="secondary" color="muted" style={tw`pb-4 text-center`}>
              {t('productImport.moreRows', {total: unlistedRowCount})}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

function FileSummary({file: {name, summary}, onChooseFile}: ImportPreviewProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View style={tw`gap-3 p-4 pb-3`}>
      <ListGroup>
        <View style={tw`flex-row items-center gap-3 py-2 ps-3`}>
          <IconCircle icon={FileSpreadsheet} tone="accent" />
          <Text variant="bodyStrong" numberOfLines={1} style={tw`flex-1`}>
            {name}
          </Text>
          <Button isCompact variant="plain" label={t('common.change')} onPress={onChooseFile} />
        </View>
        <View style={tw`flex-row gap-2 p-3`}>
          {COUNT_NAMES.map(countName => (
            <View key={countName} accessible style={tw`flex-1 items-center`}>
              <Text
                variant="heading"
                color={
                  countName === 'invalidCount' && summary.invalidCount > 0 ? 'danger' : 'text'
                }>
                {t('common.number', {value: summary[countName]})}
              </Text>
              <Text variant="secondary" color="muted" style={tw`text-center`}>
                {t(`productImport.counts.${countName}`)}
              </Text>
            </View>
          ))}
        </View>
      </ListGroup>
      <Notice
        tone="accent"
        icon={ImageOff}
        title={t('productImport.omittedTitle')}
        message={t('productImport.omittedMessage')}
      />
    </View>
  );
}

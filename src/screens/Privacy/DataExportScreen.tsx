import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {exportOwnData} from '../../api/downloads';
import {type DataExportResponse, requestDataExport} from '../../api/generated';
import {
  getDataExportOptions,
  getDataExportQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {ProgressBar} from '../../components/ui/ProgressBar';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatWeekdayDate} from '../../utils/dates';
import {formatByteSize} from '../../utils/numbers';

const POLL_INTERVAL_MS = 3000;

export function DataExportScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const exportQuery = useQuery({
    ...getDataExportOptions(),
    staleTime: 0,
    refetchInterval: ({state}) => state.data?.export?.status === 'preparing' && POLL_INTERVAL_MS,
  });
  const requestMutation = useMutation({
    mutationFn: () => requestDataExport(),
    onSuccess: ({data}) => queryClient.setQueryData(getDataExportQueryKey(), data),
  });
  const status = exportQuery.data?.export?.status;

  return (
    <Screen
      title={t('dataExport.title')}
      offlineMessage={t('dataExport.offline')}
      bottomBar={
        exportQuery.data &&
        status !== 'preparing' && (
          <Button
            variant={status === 'ready' ? 'secondary' : 'primary'}
            label={t(status === 'ready' ? 'dataExport.requestAgain' : 'dataExport.request')}
            isBusy={requestMutation.isPending}
            disabled={!isOnline}
            onPress={requestMutation.mutate}
          />
        )
      }>
      <ScrollView contentContainerStyle={tw`pb-4`}>
        <QueryView query={exportQuery} skeleton={<SummarySkeleton />}>
          {({export: dataExport}) => (
            <>
              <EmptyState
                emoji="🗂️"
                title={t('dataExport.heading')}
                message={t('dataExport.message')}
              />
              <View style={tw`-mt-12 px-4`}>
                {dataExport && <ExportProgress dataExport={dataExport} />}
              </View>
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

function ExportProgress({dataExport: {status, byteSize, dueAt}}: {dataExport: DataExportResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {exportFile} = useServices();
  const [fraction, setFraction] = useState(0);
  const downloadMutation = useMutation({mutationFn: () => exportOwnData(exportFile, setFraction)});

  switch (status) {
    case 'preparing':
      return (
        <Notice
          tone="accent"
          icon={Hourglass}
          title={t('dataExport.preparingTitle')}
          message={t('dataExport.preparingMessage')}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('dataExport.failedTitle')}
          message={t('errors.internal_error')}
        />
      );
    case 'ready':
      return (
        <Card style={tw`gap-3 p-3`}>
          <Notice
            tone="success"
            icon={FileArchive}
            title={t('dataExport.readyTitle')}
            message={t('dataExport.readyMessage', {
              size: formatByteSize(byteSize ?? 0),
              date: formatWeekdayDate(dueAt),
            })}
          />
          {downloadMutation.isPending && (
            <ProgressBar label={t('dataExport.download')} fraction={fraction} />
          )}
          <Button
            icon={Download}
            label={t('dataExport.download')}
            isBusy={downloadMutation.isPending}
            disabled={!isOnline}
            onPress={downloadMutation.mutate}
          />
        </Card>
      );
  }
}

import {useMutation, useQuery} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {type DeletionPreviewResponse, requestDeletionCode} from '../../api/generated';
import {getDeletionPreviewOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {QueryView} from '../../components/states/QueryView';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {RadioGroup} from '../../components/ui/RadioGroup';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/money';

const POST_CHOICES = ['keep', 'delete'] as const;

export function DeleteAccountScreen({navigation}: RootScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const [posts, setPosts] = useState<(typeof POST_CHOICES)[number]>('keep');
  const previewQuery = useQuery({...getDeletionPreviewOptions(), staleTime: 0});
  const codeRequest = useMutation({
    mutationFn: () => requestDeletionCode(),
    onSuccess: ({data}) =>
      navigation.navigate('ConfirmDeletion', {challengeId: data.challengeId, posts}),
  });

  return (
    <Screen title={t('deletion.title')}>
      <QueryView query={previewQuery} skeleton={<SummarySkeleton />}>
        {preview => (
          <ScrollView contentContainerStyle={tw`gap-4 p-4`}>
            <Text role="heading" variant="title">
              {t('deletion.heading')}
            </Text>
            <PersonalConsequences preview={preview} />
            <Card role="list" style={tw`gap-2.5 p-4`}>
              {preview.consequences.map(text => (
                <View key={text} role="listitem" style={tw`flex-row gap-2.5`}>
                  <View style={tw`mt-2 size-1.5 rounded-full bg-muted`} />
                  <Text style={tw`flex-1`}>{text}</Text>
                </View>
              ))}
            </Card>
            <RadioGroup
              label={t('deletion.postsLabel')}
              options={POST_CHOICES.map(value => ({
                value,
                label: t(`deletion.posts.${value}.label`),
                hint: t(`deletion.posts.${value}.hint`),
              }))}
              selectedValue={posts}
              onSelect={setPosts}
            />
            <ListGroup>
              <ListRow
                icon={Download}
                label={t('dataExport.title')}
                onPress={() => navigation.navigate('DataExport')}
              />
            </ListGroup>
            <Button
              variant="destructive"
              label={t('settings.requestCode')}
              isBusy={codeRequest.isPending}
              disabled={!isOnline}
              onPress={codeRequest.mutate}
            />
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function PersonalConsequences({preview}: {preview: DeletionPreviewResponse}) {
  const {t} = useTranslation();
  const {lostTokenCount, libraryItemCount, unshippedOrderCount, earnings} = preview;
  const sentences = [
    lostTokenCount > 0 && t('deletion.lostTokens', {count: lostTokenCount}),
    libraryItemCount > 0 && t('deletion.lostLibraryItems', {count: libraryItemCount}),
    unshippedOrderCount > 0 && t('deletion.refundedOrders', {count: unshippedOrderCount}),
    earnings &&
      t(earnings.isPayable ? 'deletion.finalPayout' : 'deletion.unpayableEarnings', {
        amount: formatMoney(earnings.amountMinor, earnings.currency),
      }),
  ].filter(Boolean);

  return sentences.length === 0 ? null : (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('deletion.personalTitle')}
      message={sentences.join('\n')}
    />
  );
}

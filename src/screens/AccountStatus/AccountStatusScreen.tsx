import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {HelpRows} from './HelpRows';
import {NoticeList} from './NoticeList';

export function AccountStatusScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('accountStatus.title')}>
      <NoticeList
        emptyState={
          <EmptyState
            emoji="🌿"
            title={t('accountStatus.emptyTitle')}
            message={t('accountStatus.emptyMessage')}
          />
        }
        footer={<HelpRows />}
      />
    </Screen>
  );
}

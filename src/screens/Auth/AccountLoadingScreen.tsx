import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {signOut} from '../../api/signOut';
import {QueryView} from '../../components/states/QueryView';
import {Skeleton} from '../../components/states/Skeleton';
import {Button} from '../../components/ui/Button';
import {Logo} from '../../components/ui/Logo';
import {useTheme} from '../../context/ThemeContext';

/** Continues the launch screen until the account has loaded. */
export function AccountLoadingScreen({query}: {query: UseQueryResult<unknown, unknown>}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <View style={tw`flex-1 items-center justify-center bg-surface`}>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <Logo size={96} />
          </Skeleton>
        }>
        {() => null}
      </QueryView>
      {query.isError && <Button variant="plain" label={t('account.signOut')} onPress={signOut} />}
    </View>
  );
}

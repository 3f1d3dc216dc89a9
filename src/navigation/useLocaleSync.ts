import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {type AccountResponse, type Language, setLocale} from '../api/generated';
import {useSetAccount} from '../hooks/useAccount';
import {useIsOnline} from '../hooks/useIsOnline';

/** Tells the server the app's language, in which it then writes the member's emails. */
export function useLocaleSync(account: AccountResponse | undefined): void {
  const locale = useTranslation().i18n.language as Language;
  const isOnline = useIsOnline();
  const setAccount = useSetAccount();
  const isLoaded = account !== undefined;

  // Not a dependency of the effect, or two devices in different languages would overwrite each other forever.
  const saveLocale = useEffectEvent(() => {
    if (account?.locale !== locale) {
      // After a failure, the next launch tries again.
      setLocale({body: {locale}}).then(
        ({data}) => setAccount(data),
        () => undefined,
      );
    }
  });

  useEffect(() => {
    if (isLoaded && isOnline) {
      saveLocale();
    }
  }, [isLoaded, isOnline, locale]);
}

import {useTranslation} from 'react-i18next';

import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Button} from '../ui/Button';

/** The next step of an empty list of products or orders. */
export function BrowseButton() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      label={t('marketplace.browse')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Marketplace'})}
    />
  );
}

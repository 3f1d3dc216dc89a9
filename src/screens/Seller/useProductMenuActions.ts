import {useMutation, useQueryClient} from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {reloadProducts} from '../../api/commerceCache';
import {deleteProduct, type ProductCardResponse, setProductStatus} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {type MenuAction, showConfirmation} from '../../stores/dialogStore';

export function useProductMenuActions({
  id: productId,
  status,
  wasListed,
}: ProductCardResponse): MenuAction[] {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const path = {productId};
  const {mutate: changeProduct} = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess: () => reloadProducts(queryClient),
  });

  function createRemovalAction(
    name: 'archive' | 'delete',
    sendRequest: () => Promise<unknown>,
  ): MenuAction {
    const label = t(`seller.${name}.label`);
    return {
      icon: name === 'archive' ? Archive : Trash,
      label,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: t(`seller.${name}.title`),
          message: t(`seller.${name}.message`),
          actions: [{label, isDestructive: true, onPress: () => changeProduct(sendRequest)}],
        }),
    };
  }

  const actions: MenuAction[] = [
    {
      icon: Pencil,
      label: t('productEditor.edit'),
      onPress: () => navigation.push('EditProduct', path),
    },
    {icon: Eye, label: t('seller.viewProduct'), onPress: () => navigation.push('Product', path)},
  ];
  if (status === 'draft' || status === 'archived') {
    actions.push({
      icon: Store,
      label: t('productEditor.publish'),
      onPress: () => changeProduct(() => setProductStatus({path, body: {status: 'active'}})),
    });
  }
  if (!wasListed) {
    actions.push(createRemovalAction('delete', () => deleteProduct({path})));
  } else if (status !== 'archived') {
    actions.push(
      createRemovalAction('archive', () => setProductStatus({path, body: {status: 'archived'}})),
    );
  }
  return actions;
}

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TokenPackResponse} from '../../api/generated';
import {TokenIcon} from '../../components/token/TokenIcon';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';

interface PackCardsProps {
  packs: (TokenPackResponse & {price: string})[];
  mutation: {isPending: boolean; variables: string | undefined; mutate: (packId: string) => void};
}

export function PackCards({packs, mutation}: PackCardsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {packs.map(({id, tokenCount, price}) => (
        <Card key={id} style={tw`grow items-center gap-1 p-1.5 pt-3.5`}>
          <TokenIcon size={28} />
          <Text variant="heading">{t('common.number', {value: tokenCount})}</Text>
          <Button
            isCompact
            label={price}
            aria-label={t('wallet.buyPack', {tokenCount, price})}
            isBusy={mutation.isPending && mutation.variables === id}
            disabled={!isOnline || mutation.isPending}
            onPress={() => mutation.mutate(id)}
            style={tw`self-stretch`}
          />
        </Card>
      ))}
    </View>
  );
}

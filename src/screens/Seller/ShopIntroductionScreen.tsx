import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {Emoji} from '../../components/ui/Emoji';
import {ListGroup} from '../../components/ui/ListRow';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';

const STEPS = [
  {name: 'details', emoji: '🏷️'},
  {name: 'payouts', emoji: '🏦'},
  {name: 'products', emoji: '📦'},
] as const;

export function ShopIntroductionScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Screen
      title={t('seller.title')}
      bottomBar={
        <Button label={t('seller.open')} onPress={() => navigation.navigate('ShopDetails')} />
      }>
      <ScrollView contentContainerStyle={tw`gap-6 px-4 py-10`}>
        <View style={tw`items-center gap-2 px-4`}>
          <Emoji symbol="🏪" size={64} />
          <Text role="heading" variant="title" style={tw`text-center`}>
            {t('seller.introductionTitle')}
          </Text>
          <Text color="muted" style={tw`text-center`}>
            {t('seller.introductionMessage')}
          </Text>
        </View>
        <ListGroup>
          {STEPS.map(({name, emoji}) => (
            <View key={name} style={tw`flex-row items-center gap-3 p-4`}>
              <Emoji symbol={emoji} size={24} />
              <Text style={tw`flex-1`}>{t(`seller.introductionSteps.${name}`)}</Text>
            </View>
          ))}
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

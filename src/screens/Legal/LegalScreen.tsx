import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import type {RootScreenProps} from '../../navigation/types';

export function LegalScreen({route}: RootScreenProps<'Terms' | 'Privacy'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {title, sections} = t(route.name === 'Terms' ? 'legal.terms' : 'legal.privacy', {
    returnObjects: true,
  });

  return (
    <Screen title={title}>
      <ScrollView contentContainerStyle={tw`p-4`}>
        <Card style={tw`gap-5 p-4`}>
          {sections.map(section => (
            <View key={section.heading} style={tw`gap-1`}>
              <Text role="heading" variant="name">
                {section.heading}
              </Text>
              <Text color="muted" style={tw`leading-[22px]`}>
                {section.body}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {getLegalDocumentOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {FormSkeleton} from '../../components/states/FormSkeleton';
import {QueryView} from '../../components/states/QueryView';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import type {RootScreenProps} from '../../navigation/types';

export function LegalScreen({route}: RootScreenProps<'Legal'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {name} = route.params;
  const documentQuery = useQuery(getLegalDocumentOptions({query: {name}}));

  return (
    <Screen title={t(`legal.${name}`)}>
      <ScrollView tabIndex={0} contentContainerStyle={tw`p-4`}>
        <QueryView query={documentQuery} skeleton={<FormSkeleton />}>
          {({sections}) => (
            <Card style={tw`gap-5 p-4`}>
              {sections.map(section => (
                <View key={section.heading} style={tw`gap-1`}>
                  <Text role="heading" variant="name">
                    {section.heading}
                  </Text>
                  <Text selectable color="muted" style={tw`leading-[22px]`}>
                    {section.body}
                  </Text>
                </View>
              ))}
            </Card>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

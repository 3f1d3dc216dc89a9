import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {FormSkeleton} from '../states/FormSkeleton';
import {NotFoundState, QueryView} from '../states/QueryView';
import {Screen} from './Screen';

interface LoadingScreenProps {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
}

/** Stands in for a form until `query` has loaded its initial values, or if its data lacks them. */
export function LoadingScreen({title, query}: LoadingScreenProps) {
  const {tw} = useTheme();
  return (
    <Screen title={title}>
      <View style={tw`p-4`}>
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {() => <NotFoundState />}
        </QueryView>
      </View>
    </Screen>
  );
}

import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {FormSkeleton} from '../states/FormSkeleton';
import {NotFoundState, QueryView} from '../states/QueryView';
import {Screen} from './Screen';

interface LoadingScreenProps {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
  skeleton?: ReactNode;
}

/** Replaces a screen until `query` has loaded, or if its data lacks what the screen needs. */
export function LoadingScreen({title, query, skeleton}: LoadingScreenProps) {
  const {tw} = useTheme();
  return (
    <Screen title={title}>
      <View style={tw`pt-4`}>
        <QueryView
          query={query}
          skeleton={
            skeleton ?? (
              <View style={tw`px-4`}>
                <FormSkeleton />
              </View>
            )
          }>
          {() => <NotFoundState />}
        </QueryView>
      </View>
    </Screen>
  );
}

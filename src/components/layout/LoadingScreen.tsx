import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {QueryView} from '../states/QueryView';
import {Skeleton, SkeletonBlock} from '../states/Skeleton';
import {Screen} from './Screen';

interface LoadingScreenProps {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
}

/** Stands in for a form until `query` has loaded its initial values. */
export function LoadingScreen({title, query}: LoadingScreenProps) {
  const {tw} = useTheme();
  const skeleton = (
    <Skeleton style={tw`gap-5 p-4`}>
      {['h-12', 'h-24', 'h-12'].map((heightClass, index) => (
        <View key={index} style={tw`gap-2`}>
          <SkeletonBlock style={tw`h-3 w-24 bg-border`} />
          <SkeletonBlock style={tw`rounded-xl bg-card ${heightClass}`} />
        </View>
      ))}
    </Skeleton>
  );

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}

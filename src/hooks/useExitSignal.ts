import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Aborts when the screen's route is removed, which precedes its closing animation and unmount. */
export function useExitSignal(): AbortSignal {
  const navigation = useNavigation();
  const {key} = useRoute();
  const [controller] = useState(() => new AbortController());

  useEffect(() => {
    function abortIfRemoved() {
      if (!navigation.getState()?.routes.some(route => route.key === key)) {
        controller.abort();
      }
    }
    const removeListener = navigation.addListener('state', abortIfRemoved);
    return () => {
      removeListener();
      // Without an animation, the screen unmounts before the event.
      abortIfRemoved();
    };
  }, [navigation, key, controller]);

  return controller.signal;
}

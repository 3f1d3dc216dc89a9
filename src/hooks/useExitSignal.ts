import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Aborts on unmount, or earlier when the screen's route is removed and its closing animation starts. */
export function useExitSignal(): AbortSignal {
  const navigation = useNavigation();
  const {key} = useRoute();
  const [controller, setController] = useState(() => new AbortController());

  useEffect(
    () =>
      navigation.addListener('state', () => {
        if (!navigation.getState()?.routes.some(route => route.key === key)) {
          controller.abort();
        }
      }),
    [navigation, key, controller],
  );

  useEffect(() => {
    // Fast Refresh runs the cleanup of a screen that stays mounted.
    if (controller.signal.aborted) {
      setController(new AbortController());
    }
    return () => controller.abort();
  }, [controller]);

  return controller.signal;
}

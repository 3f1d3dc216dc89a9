import {CodeEntryScreen} from '../screens/Auth/CodeEntryScreen';
import {WelcomeScreen} from '../screens/Auth/WelcomeScreen';
import {LegalScreen} from '../screens/Legal/LegalScreen';
import {Stack, useStackScreenOptions} from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}

import {useQuery} from '@tanstack/react-query';

import {getAccountOptions} from '../api/generated/@tanstack/react-query.gen';
import {AccountScreen} from '../screens/Account/AccountScreen';
import {EditProfileScreen} from '../screens/Account/EditProfileScreen';
import {AccountLoadingScreen} from '../screens/Auth/AccountLoadingScreen';
import {ComposerScreen} from '../screens/Composer/ComposerScreen';
import {EditHobbiesScreen} from '../screens/HobbyPicker/EditHobbiesScreen';
import {HobbyPickerScreen} from '../screens/HobbyPicker/HobbyPickerScreen';
import {LegalScreen} from '../screens/Legal/LegalScreen';
import {Stack, useStackScreenOptions} from './stack';
import {TabNavigator} from './TabNavigator';

export function SignedInNavigator() {
  const accountQuery = useQuery(getAccountOptions());
  const screenOptions = useStackScreenOptions('default');
  const modalOptions = useStackScreenOptions('slide_from_bottom');

  if (accountQuery.data === undefined) {
    return <AccountLoadingScreen query={accountQuery} />;
  }
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {accountQuery.data.hobbies.length === 0 ? (
        <Stack.Screen name="HobbyPicker" component={HobbyPickerScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Composer" component={ComposerScreen} options={modalOptions} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="EditHobbies" component={EditHobbiesScreen} />
          <Stack.Screen name="Terms" component={LegalScreen} />
          <Stack.Screen name="Privacy" component={LegalScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

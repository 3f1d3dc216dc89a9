import {useMutation} from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../src/components/ui/Button';
import {useTheme} from '../src/context/ThemeContext';
import {showMenu} from '../src/stores/dialogStore';
import {startSession, useSessionStore} from '../src/stores/sessionStore';
import {signInByEmail} from './signInByEmail';

const TEST_ACCOUNTS = [
  {icon: User, label: 'Member: Alex Rivers', email: 'member@example.com'},
  {icon: Store, label: 'Seller: Mateo Ruiz', email: 'seller@example.com'},
  {icon: Shield, label: 'Moderator: Sam Whitlock', email: 'moderator@example.com'},
];

/** Signs in as one of the seed's accounts. It is shown only while signed out. */
export function TestLogins({apiBaseUrl}: {apiBaseUrl: string}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSessionStore(state => state.session !== null);
  const signIn = useMutation({
    mutationFn: (email: string) => signInByEmail(apiBaseUrl, email),
    onSuccess: ({token, account}) => startSession({token, userId: account.id}),
  });

  function showAccounts() {
    showMenu(
      TEST_ACCOUNTS.map(({icon, label, email}) => ({
        icon,
        label,
        onPress: () => signIn.mutate(email),
      })),
    );
  }

  return isSignedIn ? null : (
    <Button
      isCompact
      variant="secondary"
      icon={FlaskConical}
      label="Test"
      aria-label="Test logins"
      isBusy={signIn.isPending}
      onPress={showAccounts}
      style={[tw`absolute end-3 mt-1.5`, {top: insets.top}]}
    />
  );
}

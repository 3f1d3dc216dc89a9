import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AccountResponse} from '../../api/generated';
import {HobbyBadge} from '../../components/hobby/HobbyBadge';
import {Avatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';

export function AccountPanel({account}: {account: AccountResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();

  return (
    <Card style={tw`gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <Avatar user={account} size={78} />
        <View style={tw`flex-1`}>
          <Text variant="profileName">{account.displayName}</Text>
          <Text variant="handle" color="muted" style={tw`text-base`}>
            @{account.handle}
          </Text>
        </View>
      </View>
      {account.bio !== '' && <Text>{account.bio}</Text>}
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {account.hobbies.map(hobby => (
          <HobbyBadge key={hobby.id} hobby={hobby} />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
          style={tw`grow`}
        />
        <Button
          variant="secondary"
          label={t('account.editHobbies')}
          onPress={() => navigation.navigate('EditHobbies')}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}

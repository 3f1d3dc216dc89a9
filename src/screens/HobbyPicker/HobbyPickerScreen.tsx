import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {signOut} from '../../api/signOut';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {Logo} from '../../components/ui/Logo';
import {Text} from '../../components/ui/Text';
import {MAX_HOBBY_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {HobbyBrowser} from './HobbyBrowser';
import {SelectionBar} from './SelectionBar';
import {useHobbySelection} from './useHobbySelection';

/** A new member's first screen. Once hobbies are saved, the navigator replaces it with the tabs. */
export function HobbyPickerScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const selection = useHobbySelection();

  return (
    <Screen
      headerStart={
        <View style={tw`ms-3 flex-row items-center gap-2`}>
          <Logo size={28} />
          <Text variant="name">{t('common.appName')}</Text>
        </View>
      }
      headerEnd={
        <Button isCompact variant="plain" label={t('account.signOut')} onPress={signOut} />
      }
      offlineMessage={t('hobbies.offline')}
      bottomBar={<SelectionBar selection={selection} />}>
      <FormScrollView contentContainerStyle={tw`py-4`}>
        <View style={tw`mb-3 gap-1 px-4`}>
          <Text role="heading" variant="title">
            {t('hobbies.pickerTitle')}
          </Text>
          <Text color="muted">{t('hobbies.pickerSubtitle', {limit: MAX_HOBBY_COUNT})}</Text>
        </View>
        <HobbyBrowser selection={selection} />
      </FormScrollView>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';

import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {useTheme} from '../../context/ThemeContext';
import {useEditorExit} from '../../hooks/useEditorExit';
import {HobbyBrowser} from './HobbyBrowser';
import {SelectionBar} from './SelectionBar';
import {useHobbySelection} from './useHobbySelection';

export function EditHobbiesScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const selection = useHobbySelection();
  useEditorExit(selection);

  return (
    <Screen
      title={t('hobbies.editTitle')}
      offlineMessage={t('hobbies.offline')}
      bottomBar={<SelectionBar selection={selection} />}>
      <FormScrollView contentContainerStyle={tw`py-4`}>
        <HobbyBrowser selection={selection} />
      </FormScrollView>
    </Screen>
  );
}

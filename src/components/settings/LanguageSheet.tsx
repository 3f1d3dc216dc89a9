import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Language} from '../../api/generated';
import {zLanguage} from '../../api/generated/zod.gen';
import {useServices} from '../../context/ServicesContext';
import type {SheetState} from '../../hooks/useSheet';
import {applyLanguageSetting, getLanguage, LANGUAGE_NAMES} from '../../i18n/languages';
import {saveLanguage} from '../../stores/settingsStore';
import {OptionSheet} from '../ui/OptionSheet';

const OPTIONS = zLanguage.options.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageSheet({isVisible, onClose}: SheetState) {
  const {t} = useTranslation();
  const {restartApp} = useServices();
  const queryClient = useQueryClient();

  async function changeLanguage(language: Language) {
    await saveLanguage(language);
    await applyLanguageSetting(restartApp);
    // The server translates the names of hobbies, countries and currencies.
    queryClient.invalidateQueries();
  }

  return (
    <OptionSheet
      title={t('settings.language')}
      options={OPTIONS}
      selectedValue={getLanguage()}
      isVisible={isVisible}
      onSelect={changeLanguage}
      onClose={onClose}
    />
  );
}

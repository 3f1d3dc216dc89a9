import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Language} from '../../api/generated';
import {zLanguage} from '../../api/generated/zod.gen';
import {useServices} from '../../context/ServicesContext';
import {applyLanguageSetting, getLanguage, LANGUAGE_NAMES} from '../../i18n/languages';
import {saveLanguage} from '../../stores/settingsStore';
import {OptionSheet} from '../ui/OptionSheet';

const OPTIONS = zLanguage.options.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageSheet({isVisible, onClose}: {isVisible: boolean; onClose: () => void}) {
  const {t, i18n} = useTranslation();
  const {restartApp} = useServices();
  const queryClient = useQueryClient();

  async function changeLanguage(language: Language) {
    const changesDirection = i18n.dir(language) !== i18n.dir();
    await saveLanguage(language);
    await applyLanguageSetting();
    // The server translates the names of hobbies, countries and currencies.
    queryClient.invalidateQueries();
    if (changesDirection) {
      await restartApp?.();
    }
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

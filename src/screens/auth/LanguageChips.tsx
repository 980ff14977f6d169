import { LANGUAGES, locales } from '@himma/contract';
import { ChipGroup } from '../../components';
import { useLocale } from '../../i18n';
import { chooseLanguage } from '../../i18n/language';

const options = LANGUAGES.map(value => ({ value, label: locales[value].name }));

/** The three languages, each in its own script. A choice takes effect at once. */
export function LanguageChips() {
  const { t, language } = useLocale();
  return (
    <ChipGroup
      label={t('fields.language')}
      options={options}
      chosen={language}
      onChoose={chooseLanguage}
    />
  );
}

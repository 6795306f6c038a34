import { getTranslator, LANGUAGES } from '../../../tools/translations';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import { useFormValue } from '../../Common/useFormValue';

const LanguageFields = () => {
  const [selectedLanguage, setLanguage] = useFormValue('language');
  return (
    <>
      <AppText tone="textMuted">
        Guests see the booth, and the date on their print, in this language.
      </AppText>
      <ListCard>
        {Object.entries(LANGUAGES).map(([language, name]) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === selectedLanguage}
            label={name}
            title={name}
            subtitle={`“${getTranslator(language)('booth.tapToStart')}”`}
            trailing={
              language === selectedLanguage && <Icon name="checkmark-circle" tone="accent" />
            }
            onPress={() => setLanguage(language)}
          />
        ))}
      </ListCard>
    </>
  );
};

export default {
  title: 'Language',
  icon: 'language-outline',
  useSummary: ({ language }) => LANGUAGES[language],
  Fields: LanguageFields,
};

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import { LANGUAGE_NAMES } from '../../i18n/i18n';

export function LanguageScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { language: currentLanguage, setLanguage } = useLanguage();
  const showSaveError = useSaveErrorToast();

  return (
    <Screen header={<ScreenHeader title={t('language.title')} onBack={navigation.goBack} />}>
      <ListCard>
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            label={name}
            trailing={
              language === currentLanguage ? (
                <CircleCheck size={22} color={colors.brand} />
              ) : (
                <Circle size={22} color={colors.textMuted} />
              )
            }
            onPress={() => setLanguage(language).catch(showSaveError)}
          />
        ))}
      </ListCard>
      <AppText variant="small" color={colors.textSecondary}>
        {t('language.note')}
      </AppText>
    </Screen>
  );
}

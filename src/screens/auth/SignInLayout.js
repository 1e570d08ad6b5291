import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { colors, radii, spacing } from '../../constants/theme';

const HERO_HEIGHT_RATIO = 0.41;
const CARD_OVERLAP = 44;

/** The brand's gradient, under a card that holds `title`, the `subtitle` element and a form. */
export function SignInLayout({ title, subtitle, children }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const heroSize = { minHeight: height * HERO_HEIGHT_RATIO, paddingTop: insets.top + spacing.xl };

  // The keyboard shrinks the viewport and an error lengthens the card; the button must stay visible.
  function scrollToForm() {
    scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen
      ref={scrollViewRef}
      bounces={false}
      onLayout={scrollToForm}
      onContentSizeChange={scrollToForm}
      contentStyle={styles.content}
    >
      <LinearGradient
        colors={[colors.brand, colors.brandDarker]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={[styles.hero, heroSize]}
      >
        <Logo size={72} />
        <AppText variant="display" color={colors.textOnDark}>
          {t('common:appName')}
        </AppText>
        <AppText color={colors.textOnDark} isCentered>
          {t('tagline')}
        </AppText>
      </LinearGradient>
      <Card style={styles.card}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle}
        </View>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  card: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.lg,
  },
  titles: { gap: spacing.xs },
});

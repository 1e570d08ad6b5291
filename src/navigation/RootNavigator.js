import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { colors } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { StockProvider } from '../context/StockContext';
import { useLanguageRestoration } from '../hooks/useLanguage';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, border: colors.border },
};

export function RootNavigator({ onReady }) {
  const isLanguageRestored = useLanguageRestoration();
  const { isLoading, session, memberApiClient, setBusiness, expireSession, markBusinessInactive } =
    useSession();

  if (isLoading || !isLanguageRestored) return null;

  // The key discards the previous member's screens and store when the token changes.
  return (
    <NavigationContainer key={session?.token} theme={NAVIGATION_THEME} onReady={onReady}>
      {session ? (
        <StockProvider
          member={session.member}
          business={session.business}
          apiClient={memberApiClient}
          onBusinessChange={setBusiness}
          onUnauthorized={expireSession}
          onBusinessInactive={markBusinessInactive}
        >
          <MainNavigator member={session.member} business={session.business} />
        </StockProvider>
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}

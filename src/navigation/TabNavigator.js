import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Boxes from 'lucide-react-native/icons/boxes';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, typography } from '../constants/theme';
import { useToast } from '../context/ToastContext';
import { useUploadedThumbnailCache } from '../hooks/useUploadedThumbnailCache';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StockScreen } from '../screens/stock/StockScreen';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Overview', component: OverviewScreen, titleKey: 'tabs.overview', Icon: LayoutDashboard },
  { name: 'Stock', component: StockScreen, titleKey: 'tabs.stock', Icon: Boxes },
  { name: 'Settings', component: SettingsScreen, titleKey: 'tabs.settings', Icon: Settings },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { clearToasts } = useToast();
  useUploadedThumbnailCache();

  // A toast names items and can write to the store, so none may outlive a sign-out or suspension.
  useEffect(() => () => clearToasts(), [clearToasts]);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { ...typography.caption, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, titleKey, Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

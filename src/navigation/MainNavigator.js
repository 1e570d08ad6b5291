import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ITEM_FORM_SCREENS } from './itemFormScreens';
import { SETTINGS_SCREENS } from './settingsScreens';
import { TabNavigator } from './TabNavigator';
import { StockNotices } from '../components/notices/StockNotices';
import { AwaitingApprovalScreen } from '../screens/auth/AwaitingApprovalScreen';
import { BusinessInactiveScreen } from '../screens/auth/BusinessInactiveScreen';
import { InvitationScreen } from '../screens/auth/InvitationScreen';
import { ItemDetailScreen } from '../screens/item/ItemDetailScreen';
import { PhotoViewerScreen } from '../screens/item/PhotoViewerScreen';

const Stack = createNativeStackNavigator();

const STOCK_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'ItemDetail', component: ItemDetailScreen },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // On iOS 26 a swipe anywhere goes back by default, which competes with panning a zoomed photo.
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
  ...ITEM_FORM_SCREENS,
  ...SETTINGS_SCREENS,
];

/** The only screen of a member who cannot use the stock book, or null if they can. */
function getBlockingScreen(member, business) {
  if (business.status === 'pending') {
    return { name: 'AwaitingApproval', component: AwaitingApprovalScreen };
  }
  if (business.status !== 'active') {
    return { name: 'BusinessInactive', component: BusinessInactiveScreen };
  }
  if (member.joinedAt === null) return { name: 'Invitation', component: InvitationScreen };
  return null;
}

export function MainNavigator({ member, business }) {
  const blockingScreen = getBlockingScreen(member, business);
  const screens = blockingScreen ? [blockingScreen] : STOCK_SCREENS;
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      {!blockingScreen && <StockNotices />}
    </>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ApplyScreen } from '../screens/auth/ApplyScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
    </Stack.Navigator>
  );
}

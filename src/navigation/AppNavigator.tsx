import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../components/useTheme';
import { BackSideScreen } from '../screens/BackSideScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PastGameScreen } from '../screens/PastGameScreen';
import { PastGamesScreen } from '../screens/PastGamesScreen';
import { ProfileListScreen } from '../screens/ProfileListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { BoardSettingsScreen } from '../screens/setup/BoardSettingsScreen';
import { NewProfileScreen } from '../screens/setup/NewProfileScreen';
import { StatisticsScreen } from '../screens/StatisticsScreen';
import { useTranslator } from '../translations/translator';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator(): ReactNode {
  const { t } = useTranslator();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      {/* Screen draws the header: the native one has no subtitle and restyles its buttons. */}
      <Stack.Navigator screenOptions={{ headerShown: false, title: t('app.name') }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ProfileList" component={ProfileListScreen} />
        <Stack.Screen name="NewProfile" component={NewProfileScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="BoardSettings" component={BoardSettingsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="BackSide" component={BackSideScreen} />
        <Stack.Screen name="PastGames" component={PastGamesScreen} />
        <Stack.Screen name="PastGame" component={PastGameScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

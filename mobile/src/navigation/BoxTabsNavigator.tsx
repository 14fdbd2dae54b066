import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/Icon';
import { useActiveBox } from '../hooks/useActiveBox';
import { ActionsScreen } from '../screens/actions/ActionsScreen';
import { ControllerScreen } from '../screens/controller/ControllerScreen';
import { BoxDashboardScreen } from '../screens/dashboard/BoxDashboardScreen';
import { GamesScreen } from '../screens/games/GamesScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { PlaySheet } from '../screens/play/PlaySheet';
import { RemoteControlScreen } from '../screens/remote/RemoteControlScreen';
import type { BoxTabRoutes } from '../types/navigation.types';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<BoxTabRoutes>();

const TAB_ICONS: Record<keyof BoxTabRoutes, IconName> = {
  Dashboard: 'activity',
  Actions: 'zap',
  Games: 'grid',
  Controller: 'gamepad',
  Remote: 'tv',
  Logs: 'file-text',
};

export function BoxTabsNavigator() {
  const { t } = useTranslation();
  const box = useActiveBox();
  return (
    <>
      <Tabs.Navigator
        tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarIcon: ({ color, size }) => (
            <Icon name={TAB_ICONS[route.name]} color={color} size={size} />
          ),
        })}
      >
        {/* A changed key remounts every tab and drops the route parameters of the previous box. */}
        <Tabs.Group navigationKey={box.id}>
          <Tabs.Screen name="Dashboard" component={BoxDashboardScreen} />
          <Tabs.Screen name="Actions" component={ActionsScreen} />
          <Tabs.Screen name="Games" component={GamesScreen} />
          <Tabs.Screen name="Controller" component={ControllerScreen} />
          <Tabs.Screen name="Remote" component={RemoteControlScreen} />
          <Tabs.Screen name="Logs" component={LogsScreen} />
        </Tabs.Group>
      </Tabs.Navigator>
      <PlaySheet />
    </>
  );
}

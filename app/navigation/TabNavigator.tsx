import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { CollaborationScreen } from '../screens/home/CollaborationScreen';
import { ManagementScreen } from '../screens/home/ManagementScreen';
import { MeScreen } from '../screens/home/MeScreen';
import { PillTabBar, type TabName } from './PillTabBar';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactElement {
  const { id: orgId } = useCurrentOrg();
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      // Switching orgs keeps the selected tab and resets its content.
      screenLayout={({ children }) => <Fragment key={orgId}>{children}</Fragment>}
    >
      <Tabs.Screen name="collaboration" component={CollaborationScreen} />
      <Tabs.Screen name="management" component={ManagementScreen} />
      <Tabs.Screen name="me" component={MeScreen} />
    </Tabs.Navigator>
  );
}

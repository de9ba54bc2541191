import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ComponentType, type ReactElement } from 'react';
import { ScreenSlotsContext, type ScreenSlots } from '@/src/components/screen/ScreenSlots';
import { CurrentOrgContext } from '@/src/features/orgs/currentOrg';
import { ORG_LIST_ARGS } from '@/src/features/orgs/orgsProcess';
import { selectProfile } from '@/src/features/profile/profile';
import { useServices } from '@/src/hooks/useServices';
import { useGetProfileQuery, useListOrgsQuery } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { useAppFeatures } from '../appFeature';
import { AccessDenied } from '../components/AccessDenied';
import { Widgets } from '../components/Contributions';
import { SyncBanner } from '../components/SyncBanner';
import { accountFeature } from '../screens/account';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { ServerAddressScreen } from '../screens/auth/ServerAddressScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OrgLossAlert } from '../screens/orgs/components/OrgLossAlert';
import { CreateOrgScreen } from '../screens/orgs/CreateOrgScreen';
import { JoinOrgScreen } from '../screens/orgs/JoinOrgScreen';
import { WelcomeScreen } from '../screens/orgs/WelcomeScreen';
import { InboxReadMarker } from './InboxReadMarker';
import { LinkOpener } from './LinkOpener';
import { TabNavigator } from './TabNavigator';
import type { ScreenDefinitions } from './types';

const Stack = createNativeStackNavigator();

const SCREEN_SLOTS: ScreenSlots = { banner: <SyncBanner />, accessDenied: <AccessDenied /> };

const SIGNED_OUT_SCREENS: ScreenDefinitions = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
  ServerAddress: { component: ServerAddressScreen },
};

const NO_ORG_SCREENS: ScreenDefinitions = {
  Welcome: { component: WelcomeScreen },
  CreateOrg: { component: CreateOrgScreen },
  JoinOrg: { component: JoinOrgScreen },
  ...accountFeature.screens,
};

/** A change of `orgId` closes every screen above the tabs, since it shows the previous org. */
function ScreenStack({
  screens,
  orgId,
}: {
  screens: ScreenDefinitions;
  orgId?: string;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
          navigationKey={name === 'Tabs' ? undefined : orgId}
        />
      ))}
    </Stack.Navigator>
  );
}

function SignedInNavigator(): ReactElement {
  // These subscriptions keep the persisted profile and org list current.
  useGetProfileQuery();
  useListOrgsQuery(ORG_LIST_ARGS);
  const features = useAppFeatures();
  const org = useContext(CurrentOrgContext);
  const profile = useAppSelector(selectProfile);
  const areOrgsLoaded = useAppSelector((state) => state.orgs.orgs !== null);

  if (!profile || !areOrgsLoaded) {
    return <ScreenStack screens={{ AccountLoading: { component: AccountLoadingScreen } }} />;
  }
  if (!profile.displayName) {
    return <ScreenStack screens={{ DisplayName: { component: DisplayNameScreen } }} />;
  }

  const orgScreens: ScreenDefinitions = Object.assign(
    { Tabs: { component: TabNavigator } },
    ...features.map((feature) => feature.screens),
  );
  return (
    <ScreenSlotsContext value={org ? SCREEN_SLOTS : {}}>
      <ScreenStack screens={org ? orgScreens : NO_ORG_SCREENS} orgId={org?.id} />
      <LinkOpener screens={orgScreens} />
      <OrgLossAlert />
      {org && <InboxReadMarker screens={orgScreens} />}
      {org && <Widgets slot="rootWidgets" />}
    </ScreenSlotsContext>
  );
}

export function RootNavigator(): ReactElement {
  const { credentials } = useServices().session;
  return credentials ? <SignedInNavigator /> : <ScreenStack screens={SIGNED_OUT_SCREENS} />;
}

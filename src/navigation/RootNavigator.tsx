import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ComponentProps } from 'react';
import { MeContext, useAccount, useMe } from '../api/account';
import { updateRequired } from '../api/client';
import { useReference } from '../api/reference';
import { session } from '../api/session';
import { useAccountUpkeep } from '../api/useAccountUpkeep';
import { Frame, Missing, Scroller, SheetHost } from '../components';
import { useLocale } from '../i18n';
import { ProfileScreen } from '../screens/auth/ProfileScreen';
import { UpdateScreen } from '../screens/auth/StoppedScreens';
import { colors } from '../theme';
import type { PushTokenSource } from '../utils/device';
import { openLink, waitingLink } from './links';
import { signInScreens } from './screens';
import { stackOf } from './stackOf';
import { TabNavigator } from './TabNavigator';

interface Props {
  pushTokenSource?: PushTokenSource;
}

const SignInStack = stackOf(signInScreens);

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
  },
};

function Container(
  props: ComponentProps<
    typeof NavigationContainer<ReactNavigation.RootParamList>
  >,
) {
  return (
    <NavigationContainer
      theme={theme}
      direction={useLocale().direction}
      documentTitle={{ enabled: false }}
      {...props}
    />
  );
}

function Tabs({ pushTokenSource }: Props) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const link = waitingLink.useValue();
  useAccountUpkeep(useMe(), pushTokenSource);

  useEffect(() => {
    if (ready && link) {
      waitingLink.set(null);
      openLink(navigation, link);
    }
  }, [ready, link, navigation]);

  return (
    <Container ref={navigation} onReady={() => setReady(true)}>
      <TabNavigator />
    </Container>
  );
}

function SignedIn(props: Props) {
  const account = useAccount();
  if (!account.data) {
    return (
      <Frame color={colors.white}>
        <Scroller centered>
          <Missing reading={account} />
        </Scroller>
      </Frame>
    );
  }
  return (
    <MeContext value={account.data}>
      <SheetHost>
        {account.data.name ? <Tabs {...props} /> : <ProfileScreen />}
      </SheetHost>
    </MeContext>
  );
}

export function RootNavigator(props: Props) {
  const signedIn = session.useValue() !== null;
  const tooOld = updateRequired.useValue();
  // Read from the first screen on, so that no later one waits for it.
  useReference();

  if (tooOld) {
    return <UpdateScreen />;
  }
  return signedIn ? (
    <SignedIn {...props} />
  ) : (
    <Container>
      <SignInStack />
    </Container>
  );
}

import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { createStore } from '../utils/store';

/** A link that opened the app. It waits here until its reader has signed in. */
export const waitingLink = createStore<string | null>(null);

export function useIncomingLinks() {
  useEffect(() => {
    Linking.getInitialURL().then(waitingLink.set);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      waitingLink.set(url),
    );
    return () => subscription.remove();
  }, []);
}

export function openLink(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  url: string,
) {
  const [, tab, id] = /\/(cases|blood)\/([\da-f-]{36})/.exec(url) ?? [];
  if (tab === 'cases' || tab === 'blood') {
    navigation.navigate(tab, {
      screen: tab === 'cases' ? 'Case' : 'Request',
      params: { id },
      initial: false,
    });
  } else if (url.endsWith('://donations')) {
    navigation.navigate('donations');
  }
}

import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '../ports';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // The iOS state 'inactive' is ignored: the app is still visible, as in the app switcher.
    const stateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      else if (state === 'background') listener('background');
    });
    const linkSubscription = Linking.addEventListener('url', () => listener('linkOpened'));

    return () => {
      stateSubscription.remove();
      linkSubscription.remove();
    };
  },
};

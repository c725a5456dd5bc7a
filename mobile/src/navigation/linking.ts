import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

/** The sign-in link is ignored while signed in, when its screen does not exist. */
export function createLinking(isSignedIn: boolean): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['haru://'],
    filter: (url) => !(isSignedIn && url.startsWith('haru://sign-in')),
    config: {
      initialRouteName: 'Welcome',
      screens: { EmailCode: 'sign-in', Legal: ':document(privacy)' },
    },
  };
}

import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['haru://'],
  config: {
    initialRouteName: 'Welcome',
    screens: { EmailCode: 'sign-in', Legal: ':document(privacy)' },
  },
};

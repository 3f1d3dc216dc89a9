import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './types';

type Linking = LinkingOptions<RootStackParamList>;

const PREFIXES = ['bobbin://'];
const LEGAL_PATHS = {Terms: 'terms', Privacy: 'privacy'};

// `initialRouteName` puts a screen beneath a linked one, so that Back always has a destination.
export const signedOutLinking: Linking = {
  prefixes: PREFIXES,
  config: {initialRouteName: 'Welcome', screens: {Welcome: '', ...LEGAL_PATHS}},
};

export const signedInLinking: Linking = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: {Feed: ''}},
      HobbyPicker: 'start',
      Composer: {path: 'compose', parse: {hobbyId: Number}},
      Account: 'account',
      EditProfile: 'account/profile',
      EditHobbies: 'account/hobbies',
      ...LEGAL_PATHS,
    },
  },
};

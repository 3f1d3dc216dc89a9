import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type TabParamList = {
  Feed: {publishedPostId: string} | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: {email: string; challengeId: string};
  Terms: undefined;
  Privacy: undefined;
  HobbyPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Composer: {hobbyId: number} | undefined;
  Account: undefined;
  EditProfile: undefined;
  EditHobbies: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

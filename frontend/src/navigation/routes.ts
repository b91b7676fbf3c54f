import type { LegalDocumentName, ReportTargetType } from '@platazo/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = Record<'Feed' | 'Search' | 'Map' | 'Post' | 'OwnProfile', undefined>;

type IdParams = { id: string };

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  Dish: IdParams;
  Place: IdParams;
  Review: IdParams;
  EditReview: IdParams;
  ReviewDish: IdParams;
  PostAtPlace: IdParams;
  Drafts: undefined;
  EditDraft: IdParams;
  Profile: IdParams;
  Followers: IdParams;
  Following: IdParams;
  UserLists: IdParams;
  FindPeople: undefined;
  Activity: undefined;
  Lists: undefined;
  List: IdParams;
  ListMap: IdParams;
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  About: undefined;
  Legal: { name: LegalDocumentName };
  Reports: undefined;
};

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const PAGE_BY_TARGET_TYPE = {
  review: 'Review',
  user: 'Profile',
  place: 'Place',
  dish: 'Dish',
  list: 'List',
} as const satisfies Record<ReportTargetType, keyof StackParams>;

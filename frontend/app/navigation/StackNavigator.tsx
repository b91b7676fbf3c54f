import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector, useMember } from '../../src/data/store';
import type { StackParams } from '../../src/navigation/routes';
import { AboutPage } from '../pages/AboutPage';
import { ActivityPage } from '../pages/ActivityPage';
import { BlockedUsersPage } from '../pages/BlockedUsersPage';
import { EditDraftPage, EditReviewPage, PostAtPlacePage, ReviewDishPage } from '../pages/ComposePages';
import { DishPage } from '../pages/DishPage';
import { DraftsPage } from '../pages/DraftsPage';
import { EditProfilePage } from '../pages/EditProfilePage';
import { FindPeoplePage } from '../pages/FindPeoplePage';
import { FollowsPage } from '../pages/FollowsPage';
import { LegalPage } from '../pages/LegalPage';
import { ListMapPage } from '../pages/ListMapPage';
import { ListPage } from '../pages/ListPage';
import { ListsPage } from '../pages/ListsPage';
import { OnboardingPage } from '../pages/OnboardingPage';
import { PlacePage } from '../pages/PlacePage';
import { ProfilePage } from '../pages/ProfilePage';
import { ReportsPage } from '../pages/ReportsPage';
import { ReviewPage } from '../pages/ReviewPage';
import { SettingsPage } from '../pages/SettingsPage';
import { SignInPage } from '../pages/SignInPage';
import { UserListsPage } from '../pages/UserListsPage';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator() {
  const member = useMember();
  const hasSeenOnboarding = useAppSelector((state) => state.preferences.hasSeenOnboarding);
  return (
    <Stack.Navigator
      initialRouteName={hasSeenOnboarding || member ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingPage} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInPage} />
      <Stack.Screen name="Dish" component={DishPage} />
      <Stack.Screen name="Place" component={PlacePage} />
      <Stack.Screen name="Review" component={ReviewPage} />
      <Stack.Screen name="Profile" component={ProfilePage} />
      <Stack.Screen name="Followers" component={FollowsPage} />
      <Stack.Screen name="Following" component={FollowsPage} />
      <Stack.Screen name="UserLists" component={UserListsPage} />
      <Stack.Screen name="FindPeople" component={FindPeoplePage} />
      <Stack.Screen name="List" component={ListPage} />
      <Stack.Screen name="ListMap" component={ListMapPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="About" component={AboutPage} />
      <Stack.Screen name="Legal" component={LegalPage} />
      {member && (
        <Stack.Group>
          <Stack.Screen name="ReviewDish" component={ReviewDishPage} />
          <Stack.Screen name="PostAtPlace" component={PostAtPlacePage} />
          <Stack.Screen name="EditDraft" component={EditDraftPage} />
          <Stack.Screen name="EditReview" component={EditReviewPage} />
          <Stack.Screen name="Drafts" component={DraftsPage} />
          <Stack.Screen name="Activity" component={ActivityPage} />
          <Stack.Screen name="Lists" component={ListsPage} />
          <Stack.Screen name="EditProfile" component={EditProfilePage} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersPage} />
        </Stack.Group>
      )}
      {member?.role === 'moderator' && <Stack.Screen name="Reports" component={ReportsPage} />}
    </Stack.Navigator>
  );
}

import { getSharePath, type ShareTarget } from '@platazo/contract';
import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { StackParams } from '../../src/navigation/routes';

const getSharePattern = (target: ShareTarget) => getSharePath(target, ':id');

/** Opens share links, from the web and from the app's scheme, above the tabs. */
export function createLinkingOptions(apiUrl: string): LinkingOptions<StackParams> {
  return {
    prefixes: [Linking.createURL('/'), apiUrl],
    // The default gives up after 150 ms, which drops the link on a slow cold start.
    getInitialURL: Linking.getInitialURL,
    // With no action, a link resets the pages, so that it never opens under a sheet or the camera.
    getActionFromState: () => undefined,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Dish: getSharePattern('dish'),
        Review: getSharePattern('review'),
        List: getSharePattern('list'),
        Profile: getSharePattern('profile'),
      },
    },
  };
}

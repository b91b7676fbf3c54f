import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';
import type { SystemServices } from '../device';

// By default NetInfo polls a Google address on iOS to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const systemServices: SystemServices = {
  openSettings: () => Linking.openSettings(),
  async openDirections({ lat, lng, name }) {
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}(${label})`,
    );
  },
  subscribeToNetwork(listener) {
    // An unknown state counts as online, so that requests are tried.
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS sends no event for a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};

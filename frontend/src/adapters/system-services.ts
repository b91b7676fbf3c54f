import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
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
  // An unknown state counts as online, so that requests are tried.
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

import { secureTokenStore } from '@platazo/frontend/src/adapters/secure-token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import type { Member } from './server';

configure({ asyncUtilTimeout: 20_000 });

// React Query's five-minute eviction timers would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

/** Loads the production entry point for the enclosing file. A console error fails the test. */
export function useApp({ mapboxToken = '' } = {}) {
  process.env.PLATAZO_MAPBOX_TOKEN = mapboxToken;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('@platazo/frontend');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  const logError = jest.spyOn(console, 'error');

  beforeEach(() => {
    // Replies of the real server arrive outside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterEach(() => expect(logError).not.toHaveBeenCalled());

  /** Starts the app with whatever is stored on the device. */
  function launchApp(): void {
    render(<RootComponent />);
  }

  async function launchAsGuest(): Promise<void> {
    await AsyncStorage.setItem('preferences', JSON.stringify({ hasSeenOnboarding: true }));
    launchApp();
  }

  async function launchAsMember({ account, token }: Member): Promise<void> {
    await AsyncStorage.setItem('account', JSON.stringify(account));
    await secureTokenStore.write(token);
    launchApp();
  }

  return { launchApp, launchAsGuest, launchAsMember };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string): Promise<void> {
  // React Navigation gives tabs the button role on iOS.
  await fireEventAsync.press(await screen.findByRole(/^(tab|button)$/, { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export const findHeading = (name: string) => screen.findByRole('heading', { name });

import { endpoints } from '@platazo/contract';
import { secureTokenStore } from '@platazo/frontend/src/adapters/secure-token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fillField, findHeading, openTab, pressControl, useApp } from '../support/app';
import nativeLocation from '../support/native/location';
import { createClient, createIdentity, createMember, readSignInCode } from '../support/server';

const { launchApp, launchAsMember } = useApp();

async function signUp({ email, handle }: ReturnType<typeof createIdentity>): Promise<void> {
  await pressControl('Sign in');
  await fillField('Email', email);
  await pressControl('Send code');
  await findHeading('Enter your code');
  await fillField('Code', await readSignInCode(email));
  await pressControl('Continue');
  await fillField('Handle', handle);
  await pressControl('I accept the terms and the privacy policy', 'checkbox');
  await pressControl('Start tasting');
  await screen.findByRole('button', { name: 'Activity' });
}

test('the first launch shows onboarding without a permission prompt', async () => {
  launchApp();
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a guest goes from onboarding to the nearby feed', async () => {
  launchApp();
  await pressControl('Continue as guest');
  expect(await findHeading('Recent nearby')).toBeOnTheScreen();
});

test('signing up stores a valid token in the secure store only', async () => {
  const identity = createIdentity();
  launchApp();
  await signUp(identity);

  const token = await secureTokenStore.read();
  expect(await createClient(token).call(endpoints.getAccount, {})).toMatchObject(identity);
  const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedRows)).not.toContain(token);
});

test('a token that survives a reinstall is erased', async () => {
  await secureTokenStore.write((await createMember()).token);
  launchApp();
  await screen.findByText('Continue as guest');
  expect(await secureTokenStore.read()).toBeNull();
});

test('a revoked token returns to sign-in', async () => {
  const member = await createMember();
  await member.api.call(endpoints.deleteAllSessions, {});
  await launchAsMember(member);
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('signing out returns to the feed as a guest', async () => {
  await launchAsMember(await createMember());
  await openTab('Profile');
  await pressControl('Settings');
  await pressControl('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await secureTokenStore.read()).toBeNull();
});

import { getSharePath } from '@platazo/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { fillField, findHeading, openTab, pressControl, useApp } from '../support/app';
import { fixtures } from '../support/fixtures';
import nativeLocation, { setLocationPermission } from '../support/native/location';
import { openLink, pressHardwareBack } from '../support/native/system';

const { launchApp, launchAsGuest } = useApp();
const { tortilla, ramen } = fixtures.reviews;
const getDishUrl = ({ dishId }: { dishId: string }) => fixtures.apiUrl + getSharePath('dish', dishId);

async function openDietSheet(): Promise<void> {
  await launchAsGuest();
  await openTab('Search');
  await pressControl('Diet');
  await findHeading('Diet');
}

describe('search', () => {
  test('finds a nearby dish with its place and price', async () => {
    await launchAsGuest();
    await openTab('Search');
    await fillField('What are you craving?', 'tortilla');
    expect(await screen.findByTestId('dish-card')).toHaveTextContent(
      /Tortilla de patatas.*Casa Lola.*€5\.50/,
    );
  });

  test('asks for a town when location is denied', async () => {
    setLocationPermission('denied');
    await launchAsGuest();
    await openTab('Search');
    expect(await screen.findByLabelText('Town or postal code')).toBeOnTheScreen();
  });

  test('asks for a town when the location request never settles', async () => {
    nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await launchAsGuest();
    await openTab('Search');
    expect(await screen.findByLabelText('Town or postal code')).toBeOnTheScreen();
  });
});

test('without a Mapbox token, the Map tab lists dishes and mounts no map', async () => {
  await launchAsGuest();
  await openTab('Map');
  await screen.findAllByTestId('dish-card');
  expect(screen.getByText("The map isn't available, so here is the list.")).toBeOnTheScreen();
  expect(screen.queryByTestId('native-map', { includeHiddenElements: true })).toBeNull();
});

test('opening a page that is already in the stack keeps the pages below it', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(getDishUrl(ramen));
  launchApp();
  fireEvent.press(await screen.findByTestId('review-row'));
  fireEvent.press(await screen.findByTestId('dish-card'));
  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Review this dish' })).toBeOnTheScreen();
});

describe('share links', () => {
  test('a link that launches the app opens its dish without a permission prompt', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(getDishUrl(ramen));
    launchApp();
    await screen.findByRole('button', { name: 'Review this dish' });
    expect(await findHeading('Ramen de miso')).toBeOnTheScreen();
    expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a link with the app scheme opens while the app is running', async () => {
    await launchAsGuest();
    await openTab('Profile');
    act(() => openLink(`platazo:/${getSharePath('review', tortilla.id)}`));
    expect(await screen.findByTestId('review-card')).toHaveTextContent(/Tortilla de patatas/);
  });

  test('a link closes an open sheet', async () => {
    await openDietSheet();
    act(() => openLink(getDishUrl(ramen)));
    expect(screen.queryByRole('heading', { name: 'Diet' })).not.toBeOnTheScreen();
    expect(await findHeading('Ramen de miso')).toBeOnTheScreen();
  });

  test('a link with a malformed id says that the page is unavailable', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(getDishUrl({ dishId: 'truncated' }));
    launchApp();
    expect(await findHeading('No longer available')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes a sheet and keeps its page', async () => {
      await openDietSheet();
      act(pressHardwareBack);
      expect(screen.queryByRole('heading', { name: 'Diet' })).not.toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: 'Search' })).toBeOnTheScreen();
    });

    test('leaves the app from the feed instead of returning to onboarding', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      launchApp();
      await pressControl('Continue as guest');
      await findHeading('Recent nearby');
      act(pressHardwareBack);
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}

import { fireEventAsync, screen } from '@testing-library/react-native';
import { openTab, pressControl, useApp } from '../support/app';
import { fixtures } from '../support/fixtures';
import { createMapState } from '../support/native/mapbox';

const { launchAsGuest } = useApp({ mapboxToken: 'pk.test' });

async function openLoadedMap() {
  await launchAsGuest();
  await openTab('Map');
  const map = await screen.findByTestId('native-map');
  await fireEventAsync(map, 'didFinishLoadingMap');
  return map;
}

test('a pin opens the dishes of its place', async () => {
  await openLoadedMap();
  await pressControl('Casa Lola');
  expect(await screen.findAllByTestId('dish-row')).toHaveLength(Object.keys(fixtures.reviews).length);
});

test('moving the map loads the pins of the new region', async () => {
  const map = await openLoadedMap();
  await screen.findByRole('button', { name: 'Casa Lola' });
  await fireEventAsync(map, 'mapIdle', createMapState({ lat: 0, lng: -30 }));
  expect(await screen.findByText(/No dishes here/)).toBeOnTheScreen();
});

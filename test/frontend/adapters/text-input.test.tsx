import { Overlay, OverlayHost } from '@platazo/frontend/src/components/Overlay';
import { TextField } from '@platazo/frontend/src/components/TextField';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ dispatchCommand: jest.fn() }));

function NameOverlay({ formatText }: { formatText: (text: string) => string }) {
  const [name, setName] = useState('Caf');
  return (
    <Overlay label="New place" onClose={() => undefined}>
      <TextField label="Name" value={name} onChangeText={(text) => setName(formatText(text))} />
    </Overlay>
  );
}

/** Returns the texts that React Native writes back to the native input after the user types `text`. */
function listNativeWrites(text: string, formatText = (typedText: string) => typedText): string[] {
  render(<NameOverlay formatText={formatText} />, { wrapper: OverlayHost });
  fireEvent(screen.getByLabelText('Name'), 'change', { nativeEvent: { text, eventCount: 1 } });
  return dispatchCommand.mock.calls.map(([, , [, writtenText]]: any[]) => writtenText);
}

// A write moves the cursor and interrupts the keyboard's composition of accents and suggestions.
test('typing in an overlay writes nothing back to the native input', () => {
  expect(listNativeWrites('Café')).toEqual([]);
});

test('a value that the owner changes is written to the native input', () => {
  expect(listNativeWrites('Café', (text) => text.toUpperCase())).toEqual(['CAFÉ']);
});

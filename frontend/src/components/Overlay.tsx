import omit from 'lodash/omit';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from './useBackHandler';

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => undefined);

/**
 * Draws overlays above `children`. They are views and not native modals, because iOS cannot present the
 * photo picker, the share sheet or a second modal while a modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layers>({});
  const entries = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={entries.length > 0} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

interface OverlayProps {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Shows `children` over the whole app while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useBackHandler(onClose);

  useLayoutEffect(() => {
    const layer = (
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {children}
      </View>
    );
    setLayers((layers) => ({ ...layers, [id]: layer }));
  }, [children, id, label, onClose, setLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => omit(layers, id));
  }, [id, setLayers]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Backdrop } from './Sheet';
import { Text } from './Text';
import { space } from './tokens';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cancelDialog = () => onAnswer(false);
  return (
    <Overlay label={title} onClose={cancelDialog}>
      <Backdrop onPress={cancelDialog} />
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Entrance style={styles.frame}>
          <ScrollView alwaysBounceVertical={false}>
            <Panel isFeatured style={styles.panel}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text>{message}</Text>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
              />
              <Button variant="secondary" label={t('common.cancel')} onPress={cancelDialog} />
            </Panel>
          </ScrollView>
        </Entrance>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: space.xl, pointerEvents: 'box-none' },
  frame: { flexShrink: 1 },
  panel: { padding: space.xl },
});

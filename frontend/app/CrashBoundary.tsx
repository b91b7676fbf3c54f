import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { i18n } from '../src/i18n';

/** Replaces the app with an error page after an exception during startup or rendering. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState icon="flame" title={i18n.t('errors.crashTitle')} message={i18n.t('errors.crashMessage')}>
          <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });

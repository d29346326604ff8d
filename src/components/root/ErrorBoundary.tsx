import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScroll';
import { Column } from '../ui/Stack';

/** Replaces a tree that threw while rendering, and mounts it again on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <Column style={styles.content}>
          <EmptyState
            icon="lifebuoy"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          >
            <Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />
          </EmptyState>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState subject="error" title={t('common.crashTitle')} message={t('common.crashBody')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScreenBackground } from './screen/ScreenBackground';
import { Column } from './Stack';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScreenBackground area="coach">
      <Column grow justify="center">
        <EmptyState
          icon="weather-cloudy"
          area="coach"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Column>
    </ScreenBackground>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Logo } from './Logo';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('appName')} leading={<Logo size={30} />} />}>
      <EmptyState Icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('actions.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces `children` after a render error, and mounts them afresh on Try Again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ServicesContext } from '../hooks/useServices';
import EmptyState from './EmptyState';
import Screen from './Screen';

const ErrorFallback = ({ onReset }) => {
  const { t } = useTranslation();
  useAnnouncement(t('app.crash.title'));

  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.action'), variant: 'primary', onPress: onReset }}
      />
    </Screen>
  );
};

/** Reports a render error, and offers to mount `children` again from their initial state. */
class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureError(error);
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;

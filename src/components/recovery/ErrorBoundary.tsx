import { Component, type ReactNode } from 'react';

import { UiProviders } from '@/components/ui/UiProviders';

import { ErrorRecovery } from './ErrorRecovery';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces `children`, with their UiProviders, after a render error. A restart mounts them anew. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <UiProviders>
        <ErrorRecovery onRestart={() => this.setState({ hasError: false })} />
      </UiProviders>
    );
  }
}

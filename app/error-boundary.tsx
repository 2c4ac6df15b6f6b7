import { Component, type ReactNode } from 'react';

import type { Stores } from '@/stores/stores';

import { RecoveryScreen } from './recovery-screen';

/** Shows the recovery screen after a render error. The stores live above it, so nothing in them is lost. */
export class ErrorBoundary extends Component<{ stores: Stores; children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  /** Returns to the tabs, since reopening the flow that failed would fail again. Its answers are already recorded. */
  private readonly recover = (): void => {
    this.props.stores.sessionActions.closeSession();
    this.props.stores.modalStore.close();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? <RecoveryScreen onRetry={this.recover} /> : this.props.children;
  }
}

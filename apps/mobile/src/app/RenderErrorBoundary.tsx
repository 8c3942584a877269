import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState, Screen } from '@/shared/components';

interface BoundaryState {
  error: Error | null;
}

export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}

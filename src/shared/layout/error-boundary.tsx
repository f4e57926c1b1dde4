import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../components/button';
import { MessageScreen } from './message-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. The error is not shown, because it can contain the user's text. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen icon="error" title="Something went wrong" message="Everything you saved is still on this phone.">
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </MessageScreen>
    );
  }
}

import * as SplashScreen from 'expo-splash-screen';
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

  override componentDidCatch(): void {
    // An error in the first render comes before the launch has hidden the splash screen.
    SplashScreen.hide();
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

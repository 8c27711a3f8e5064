import { Component, type ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Interlude } from './interlude';

interface State {
  failed: boolean;
}

/** Keeps a fault in one screen from ending the app. React itself reports the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Interlude>
        <EmptyState
          icon="alert"
          title="Something went wrong"
          body="Nothing that you posted is lost."
          action={{ title: 'Start again', onPress: () => this.setState({ failed: false }) }}
        />
      </Interlude>
    );
  }
}

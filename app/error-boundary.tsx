import { Component, type PropsWithChildren, type ReactNode } from "react";

import { ErrorPage } from "./error-page";

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Shown under the message. */
  readonly rescue?: ReactNode;
}

interface State {
  readonly crashed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <ErrorPage
        title="This screen stopped working"
        message="Your saved data is not affected."
        onRetry={() => this.setState({ crashed: false })}
      >
        {this.props.rescue}
      </ErrorPage>
    );
  }
}

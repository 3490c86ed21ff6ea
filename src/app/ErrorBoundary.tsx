import { Component, type ReactNode } from 'react';
import { RenderErrorScreen } from '../screens/startup/RenderErrorScreen';

type ErrorBoundaryProps = {
  /** Clears state outside `children` that could cause the same error again. */
  onReset: () => void;
  children: ReactNode;
};

type ErrorBoundaryState = { hasError: boolean };

/** Replaces `children` after a rendering error, and remounts them on request. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  remountChildren = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onRecover={this.remountChildren} />
    ) : (
      this.props.children
    );
  }
}

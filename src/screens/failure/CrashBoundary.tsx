import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** A class, because React has no hook that catches a rendering error. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Waymark couldn’t show that screen. Your progress and your diary are safe on this phone."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}

import { Component } from 'react';
import { FullScreenMessage } from './FullScreenMessage';

interface RecoveryBoundaryProps {
  /** Runs before the children are rendered again, to leave the screen that failed. */
  onRecover?: () => void;
  children: React.ReactNode;
}

/** Catches a rendering error. Forms live in the services above it, so no work is lost. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  recover = (): void => {
    this.props.onRecover?.();
    this.setState({ hasError: false });
  };

  render(): React.ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FullScreenMessage
        icon="healing"
        tone="danger"
        title="This screen stopped working"
        message="Your forms are safe on this device."
        action={{ label: 'Continue', onPress: this.recover }}
      />
    );
  }
}

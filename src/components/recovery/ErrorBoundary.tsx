import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `reset` mounts the children afresh. */
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

/** The error is neither kept nor reported, because its message can quote a document. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}

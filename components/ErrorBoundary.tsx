import { Component, type PropsWithChildren } from "react";

import { RecoveryScreen } from "./RecoveryScreen";

/** The store and the upload queue live outside React, so they keep running after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        title="Your pages are safe"
        message="Sheaf could not show this screen. Every page you captured is saved, and uploads carry on."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

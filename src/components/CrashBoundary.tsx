import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@/src/services/device/types';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  renderFallback: (resetBoundary: () => void) => ReactNode;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasCrashed: false }));
  }
}

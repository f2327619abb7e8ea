// Catches a crash in any screen. React offers this only to a class.
import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? (
      <CrashScreen onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

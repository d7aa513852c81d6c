import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {Interruption} from './Interruption';

interface CrashState {
  hasCrashed: boolean;
}

/** The store lives outside the screens, so they start again with all its data. */
export class CrashBoundary extends Component<
  PropsWithChildren<{onCrash(): void}>,
  CrashState
> {
  state: CrashState = {hasCrashed: false};

  static getDerivedStateFromError(): CrashState {
    return {hasCrashed: true};
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <Interruption
        cause="crashed"
        onRetry={() => this.setState({hasCrashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}

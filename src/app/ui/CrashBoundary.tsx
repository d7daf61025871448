import {Component, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

/** An error boundary that offers to mount its children again. React logs the error. */
export class CrashBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <FailureScreen kind="crash" onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

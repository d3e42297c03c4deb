import { Component, type ReactNode } from 'react';
import { ServicesContext } from '../../context/ServicesContext';
import type { Services } from '../../services/services';
import { ErrorState } from './ErrorState';

interface CrashBoundaryProps {
  /** Frames the error state, as with a header that has a Back button. */
  wrapError?(errorState: ReactNode): ReactNode;
  children: ReactNode;
}

/** Reports a render error, and contains it to one screen. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { error?: unknown }
> {
  static contextType = ServicesContext;

  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  componentDidCatch(error: unknown) {
    (this.context as Services).crashReporter.recordError(error);
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    const errorState = (
      <ErrorState
        error={error}
        onRetry={() => this.setState({ error: undefined })}
      />
    );
    return this.props.wrapError?.(errorState) ?? errorState;
  }
}

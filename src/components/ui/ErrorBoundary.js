import { Component } from 'react';

/** Shows `fallback(retry)` in place of children that failed to draw, so the rest of the screen stays readable. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    return this.state.failed ? this.props.fallback(() => this.setState({ failed: false })) : this.props.children;
  }
}

import { Component, type PropsWithChildren } from "react";
import { StateMessage } from "./StateMessage";

/** Catches a render error. Starting again remounts the screens; the engine keeps running. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StateMessage
        icon="triangle-exclamation"
        tone="error"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved timers are safe and keep running."
        action={{
          label: "Start again",
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}

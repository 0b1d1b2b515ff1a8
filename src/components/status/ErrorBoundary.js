import { Component } from "react";
import { Translation } from "react-i18next";
import EmptyState from "./EmptyState.js";

/** Keeps a crash in the screens from taking the timers and their banner with it. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  recover = () => {
    this.props.onRecover?.();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <EmptyState
            icon="error-outline"
            title={t("crash.title")}
            text={t("crash.text")}
            action={t("crash.action")}
            onAction={this.recover}
          />
        )}
      </Translation>
    );
  }
}

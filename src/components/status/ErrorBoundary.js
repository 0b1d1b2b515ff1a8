import { Component } from "react";
import { useWords } from "../../hooks/useWords.js";
import EmptyState from "./EmptyState.js";

function Apology({ onRecover }) {
  const { t } = useWords();
  return (
    <EmptyState
      icon="error-outline"
      title={t("crash.title")}
      text={t("crash.text")}
      action={t("crash.action")}
      onAction={onRecover}
    />
  );
}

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
    return this.state.hasFailed ? <Apology onRecover={this.recover} /> : this.props.children;
  }
}

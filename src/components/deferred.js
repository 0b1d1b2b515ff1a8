import { useModule } from "../hooks/useLoaded.js";

/** A component from a `lazyModule`. Until that is in, `Waiting` gets `error`, `onRetry` and the props. */
export function deferred(module, name, Waiting) {
  return function Deferred(props) {
    const { value, error, retry } = useModule(module);
    const Component = value?.[name];
    if (Component) return <Component {...props} />;
    return <Waiting {...props} error={error && { code: "offline" }} onRetry={retry} />;
  };
}

import ErrorBoundary from '../components/app/ErrorBoundary';
import { useActions } from '../context/WorkbenchContext';

/** An error boundary that notes what it catches in the error log, under the screen's name. */
export default function ScreenBoundary({ name, ...props }) {
  const { logError } = useActions();
  return <ErrorBoundary onError={(error) => logError(error, name)} {...props} />;
}

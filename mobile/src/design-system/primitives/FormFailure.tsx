import { isWorthRetrying } from '@/api/failures';
import { Callout } from './Callout';

interface Props {
  /** The form's root error. Without one, nothing is drawn. */
  message: string | undefined;
  cause: unknown;
  onRetry: () => unknown;
}

/** Why a form was not saved, with Retry when the same entries could succeed. */
export function FormFailure({ message, cause, onRetry }: Props) {
  if (!message) return null;
  const action = isWorthRetrying(cause) ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Callout tone="danger" message={message} action={action} />;
}

import type { ReactNode } from 'react';
import { LoadingIndicator, StatusMessage } from '../components/StatusMessage';
import { UnreadableProfileError } from '../data/errors';
import type { AsyncValue } from '../stores/useAsyncValue';
import { useTranslator } from '../translations/translator';

interface LoadStateViewProps<Value> {
  asyncValue: AsyncValue<Value>;
  renderValue: (value: Value) => ReactNode;
}

/** Shows the loading or the failed state of `asyncValue`, or else its value. */
export function LoadStateView<Value>({
  asyncValue: { state, load },
  renderValue,
}: LoadStateViewProps<Value>): ReactNode {
  const { t } = useTranslator();
  if (state.status === 'loading') return <LoadingIndicator />;
  if (state.status === 'loaded') return renderValue(state.value);
  const messageKey =
    state.error instanceof UnreadableProfileError ? 'errors.unreadableProfile' : 'errors.load';
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={t('errors.loadTitle')}
      message={t(messageKey)}
      onRetry={load}
    />
  );
}

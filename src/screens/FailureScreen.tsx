import type { ReactNode } from 'react';
import { Screen, ScreenScrollView } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { useTranslator, type TranslationKey } from '../translations/translator';

interface FailureScreenProps {
  titleKey: TranslationKey;
  messageKey: TranslationKey;
  onRetry: () => void;
}

/** Replaces the whole app when the database cannot be opened or rendering throws. */
export function FailureScreen({ titleKey, messageKey, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen title={t('app.name')} subtitle={t('app.subtitle')}>
      <ScreenScrollView>
        <StatusMessage
          icon="alert-circle-outline"
          title={t(titleKey)}
          message={t(messageKey)}
          onRetry={onRetry}
        />
      </ScreenScrollView>
    </Screen>
  );
}

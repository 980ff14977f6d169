import type { FallbackProps } from 'react-error-boundary';
import { queryClient } from '../../api/cache';
import { updateRequired } from '../../api/client';
import { refreshAll } from '../../api/writes';
import { Button, EntryFrame } from '../../components';
import { useLocale } from '../../i18n';

/** Shown in place of a screen that failed to draw. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();

  function restart() {
    // What was cached may be what broke it.
    queryClient.removeQueries();
    resetErrorBoundary();
  }

  return (
    <EntryFrame
      title={t('stopped.crashTitle')}
      subtitle={t('stopped.crashText')}
    >
      <Button title={t('stopped.restart')} size="entry" onPress={restart} />
    </EntryFrame>
  );
}

export function UpdateScreen() {
  const { t } = useLocale();

  function tryAgain() {
    updateRequired.set(false);
    refreshAll();
  }

  return (
    <EntryFrame
      title={t('stopped.updateTitle')}
      subtitle={t('errors.update_required')}
    >
      <Button
        title={t('common.retry')}
        size="entry"
        variant="soft"
        onPress={tryAgain}
      />
    </EntryFrame>
  );
}

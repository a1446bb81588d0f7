import { AppText, Button, Pane, Screen, useWording } from '../components/ui/index.js';

/** Stands in for a screen that failed to draw. */
export function FailedScreen({ onRetry, onBack }) {
  const { t } = useWording();
  return (
    <Screen title={t('ui.appName')} onBack={onBack}>
      <Pane>
        <AppText role="alert">{t('ui.failed')}</AppText>
        <Button look="primary" label={t('ui.retry')} onPress={onRetry} />
      </Pane>
    </Screen>
  );
}

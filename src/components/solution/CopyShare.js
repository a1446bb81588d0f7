import { copyText, shareText } from '../../utils/platform/sharing.js';
import { Button, Row, useToast, useWording } from '../ui/index.js';

/** Returns {copy, share}, which take a text and tell the student what happened. */
export function useSharing() {
  const { t } = useWording();
  const toast = useToast();
  const failed = () => toast(t('ui.calculator.copyFailed'));
  const copyAndSay = (text, key) => copyText(text).then(() => toast(t(key)));
  return {
    copy: (text) => copyAndSay(text, 'ui.calculator.copied').catch(failed),
    share: (text) =>
      shareText(text)
        .then((offered) => offered || copyAndSay(text, 'ui.calculator.copiedInstead'))
        .catch(failed),
  };
}

/** `getText` is called only on a press. */
export function CopyShare({ getText }) {
  const { t } = useWording();
  const { copy, share } = useSharing();
  return (
    <Row>
      <Button testID="copy" icon="copy-outline" label={t('ui.calculator.copy')} onPress={() => copy(getText())} />
      <Button testID="share" icon="share-outline" label={t('ui.calculator.share')} onPress={() => share(getText())} />
    </Row>
  );
}

import { Content } from '../math/index.js';
import { AppText, Column, space, useWording } from '../ui/index.js';

/** Shows, typeset, what the parser understood. */
export function ReadAs({ content, testID = 'read-as' }) {
  const { t } = useWording();
  return (
    <Column gap={space.xs} testID={testID}>
      <AppText variant="caption">{t('ui.calculator.readAs')}</AppText>
      <Content content={content} />
    </Column>
  );
}

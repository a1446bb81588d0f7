import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MathLabel } from '../components/math/index.js';
import {
  AppText,
  Button,
  Card,
  Chips,
  Pane,
  Row,
  Screen,
  Stepper,
  space,
  useToast,
  useWording,
} from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { clearHistory } from '../redux/sessions.js';
import { DECIMALS_RANGE, SETTING_CHOICES, changeSetting } from '../redux/settings.js';
import * as W from '../utils/expr/written.js';
import { LANGUAGES } from '../utils/i18n/languages.js';

const ROUNDING_SAMPLE = W.eq(W.PI, W.rounded(Math.PI));
const LANGUAGE_OPTIONS = LANGUAGES.map(({ tag, name }) => ({
  value: tag,
  label: name,
  lang: tag,
  accessibilityLanguage: tag,
}));

function Choice({ name, options, value }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const settings = useSlice('settings');
  const label = t(`ui.settings.${name}`);
  const chips =
    options ?? SETTING_CHOICES[name].map((option) => ({ value: option, label: t(`ui.settings.${option}`) }));
  return (
    <Card title={label}>
      <Chips
        label={label}
        options={chips}
        value={value ?? settings[name]}
        onChange={(option) => dispatch(changeSetting(name, option))}
      />
    </Card>
  );
}

function ClearHistory() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  function clear() {
    dispatch(clearHistory());
    setAsking(false);
    toast(t('ui.settings.cleared'));
  }
  return (
    <Card title={t('ui.settings.history')}>
      {asking && <AppText role="alert">{t('ui.settings.confirmClear')}</AppText>}
      <Row>
        <Button
          look={asking ? 'secondary' : 'danger'}
          label={t(asking ? 'ui.cancel' : 'ui.settings.clear')}
          onPress={() => setAsking(!asking)}
        />
        {asking && <Button look="danger" icon="trash-outline" label={t('ui.settings.delete')} onPress={clear} />}
      </Row>
    </Card>
  );
}

export function SettingsScreen({ route, navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { decimals } = useSlice('settings');
  return (
    <Screen title={t('ui.settings.title')} onBack={route.name === 'Settings' ? undefined : () => navigation.goBack()}>
      <Pane maxWidth={640}>
        <Choice name="theme" />
        <Choice name="language" options={LANGUAGE_OPTIONS} value={i18n.language} />
        <Choice name="angleUnit" />
        <Card title={t('ui.settings.decimals')}>
          <Row style={{ gap: space.md }}>
            <Stepper
              label={t('ui.settings.decimals')}
              value={decimals}
              {...DECIMALS_RANGE}
              onChange={(value) => dispatch(changeSetting('decimals', value))}
            />
            <MathLabel tree={ROUNDING_SAMPLE} />
          </Row>
        </Card>
        <Choice name="revealMode" />
        <ClearHistory />
        <AppText variant="caption">{t('ui.settings.privacy')}</AppText>
      </Pane>
    </Screen>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EntryRow, ModuleTile } from '../components/home/Entries.js';
import {
  AppText,
  Column,
  IconButton,
  Pane,
  Row,
  Screen,
  SearchBox,
  useTheme,
  useTwoPanes,
  useWording,
} from '../components/ui/index.js';
import { useSlice } from '../redux/Store.js';
import { calculatorKeyOf } from '../redux/sessions.js';
import { MODULES, findCalculator, findModule } from '../utils/calculators/registry.js';
import { msg } from '../utils/expr/message.js';
import { matcher } from '../utils/i18n/search.js';
import { FavoriteStar } from './FavoriteStar.js';
import { openEntry } from './routes.js';

const CONTINUE_COUNT = 3;
const LONGEST_INPUT_SHOWN = 40;
const ENTRIES = MODULES.flatMap((module) => [module, ...(module.tab ? [] : module.calculators)]);

function Section({ title, hint, children }) {
  return (
    <Column>
      <AppText variant="heading">{title}</AppText>
      {children.length === 0 ? <AppText tone="muted">{hint}</AppText> : children}
    </Column>
  );
}

function Entry({ entry, navigation, testID }) {
  const { t } = useWording();
  const module = findModule(entry.key);
  return (
    <EntryRow
      testID={testID}
      module={module.key}
      title={t(entry.titleKey)}
      caption={entry === module ? undefined : t(module.titleKey)}
      star={<FavoriteStar entry={entry} />}
      onPress={() => openEntry(navigation, entry.key)}
    />
  );
}

function Session({ session, navigation }) {
  const { t } = useWording();
  const { key, titleKey, fields } = findCalculator(calculatorKeyOf(session));
  const typed = fields
    .filter(({ name, kind }) => kind !== 'choice' && session.inputs[name])
    .map(
      ({ name, symbol }) =>
        (symbol?.name ? `${symbol.name} = ` : '') +
        session.inputs[name].slice(0, LONGEST_INPUT_SHOWN).replace(/\s*\n/g, '; '),
    );
  const maths = [typed.join(',  '), session.resultSummary].filter(Boolean).join('  →  ');
  return (
    <EntryRow
      testID="session"
      module={session.module}
      title={t(titleKey)}
      maths={maths}
      onPress={() => openEntry(navigation, key, { session: session.id })}
    />
  );
}

function SearchResults({ query, navigation }) {
  const { t, text } = useWording();
  const matches = matcher(query);
  const found = ENTRIES.filter(({ key, titleKey }) => matches(`${t(titleKey)} ${t(findModule(key).titleKey)}`));
  if (found.length === 0) return <AppText tone="muted">{text(msg('ui.noMatches', { query }))}</AppText>;
  return (
    <Column>
      {found.map((entry) => (
        <Entry key={entry.key} testID="match" entry={entry} navigation={navigation} />
      ))}
    </Column>
  );
}

/** On its own, so that a solve redraws only this part of the hidden screen. */
function Continue({ navigation }) {
  const { t } = useWording();
  const sessions = useSlice('sessions').filter((session) => findCalculator(calculatorKeyOf(session)));
  return (
    <Section title={t('ui.home.continue')} hint={t('ui.home.continueHint')}>
      {sessions.slice(0, CONTINUE_COUNT).map((session) => (
        <Session key={session.id} session={session} navigation={navigation} />
      ))}
    </Section>
  );
}

function Overview({ navigation }) {
  const { t } = useWording();
  const { fontScale } = useTheme();
  const columns = (useTwoPanes() ? 4 : 2) / (fontScale > 1.3 ? 2 : 1);
  const starred = useSlice('favorites').flatMap(({ calculatorKey }) =>
    ENTRIES.filter(({ key }) => key === calculatorKey),
  );
  return (
    <>
      <Continue navigation={navigation} />
      <Section title={t('ui.home.favorites')} hint={t('ui.home.favoritesHint')}>
        {starred.map((entry) => (
          <Entry key={entry.key} testID="favorite" entry={entry} navigation={navigation} />
        ))}
      </Section>
      <Section title={t('ui.home.modules')}>
        <Row style={styles.grid}>
          {MODULES.map((module) => (
            <ModuleTile
              key={module.key}
              module={module.key}
              title={t(module.titleKey)}
              star={<FavoriteStar entry={module} />}
              onPress={() => openEntry(navigation, module.key)}
              style={{ flexGrow: 1, flexBasis: `${90 / columns}%` }}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const settings = (
    <IconButton icon="options-outline" label={t('ui.settings.title')} onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <Screen title={t('ui.appName')} actions={settings}>
      <Pane>
        <SearchBox label={t('ui.home.search')} onSearch={setQuery} />
        {query ? <SearchResults query={query} navigation={navigation} /> : <Overview navigation={navigation} />}
      </Pane>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'stretch' } });

import { useCallback, useState } from 'react';
import { FlatList, View } from 'react-native';
import { FormulaCard } from '../components/formulas/FormulaCard.js';
import {
  AppText,
  Chip,
  Chips,
  Column,
  Screen,
  SearchBox,
  space,
  usePaneStyle,
  useWording,
} from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { bookmarks } from '../redux/marks.js';
import { msg } from '../utils/expr/message.js';
import { CATEGORIES, FORMULAS } from '../utils/formulas/index.js';
import { matcher } from '../utils/i18n/search.js';
import { openEntry } from './routes.js';

const ALL = { key: 'all', titleKey: 'formulas.all' };

function FormulaList({ navigation, onlyBookmarked }) {
  const { t, text } = useWording();
  const dispatch = useDispatch();
  const marks = useSlice('bookmarks');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL.key);
  const onBookmark = useCallback((id) => dispatch(bookmarks.toggle(id)), [dispatch]);
  const onOpen = useCallback((key) => openEntry(navigation, key), [navigation]);

  const matches = matcher(query);
  const shown = FORMULAS.filter(
    (formula) =>
      [ALL.key, formula.category].includes(category) &&
      (!onlyBookmarked || bookmarks.has(marks, formula.id)) &&
      (!query || matches(t(formula.nameKey))),
  );
  const categories = [ALL, ...CATEGORIES].map(({ key, titleKey }) => ({ value: key, label: t(titleKey) }));
  const filters = (
    <Column>
      <SearchBox label={t('formulas.search')} onSearch={setQuery} />
      <Chips label={t('formulas.category')} options={categories} value={category} onChange={setCategory} />
    </Column>
  );
  return (
    <FlatList
      data={shown}
      extraData={marks}
      initialNumToRender={5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePaneStyle(640)}
      ListHeaderComponent={filters}
      ListEmptyComponent={
        <AppText tone="muted">{text(query ? msg('ui.noMatches', { query }) : msg('formulas.noBookmarks'))}</AppText>
      }
      renderItem={({ item }) => (
        <FormulaCard
          formula={item}
          bookmarked={bookmarks.has(marks, item.id)}
          onBookmark={onBookmark}
          onOpen={onOpen}
        />
      )}
    />
  );
}

export function FormulasScreen({ navigation }) {
  const { t } = useWording();
  const [onlyBookmarked, setOnlyBookmarked] = useState(false);
  const filter = (
    <View style={{ marginEnd: space.sm, flexShrink: 1 }}>
      <Chip
        role="checkbox"
        icon="bookmark-outline"
        label={t('formulas.bookmarked')}
        selected={onlyBookmarked}
        onPress={() => setOnlyBookmarked(!onlyBookmarked)}
      />
    </View>
  );
  return (
    <Screen title={t('ui.module.formulas')} actions={filter}>
      <FormulaList navigation={navigation} onlyBookmarked={onlyBookmarked} />
    </Screen>
  );
}

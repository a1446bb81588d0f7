import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useWording } from './Appearance.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { TextBox } from './TextBox.js';
import { TOUCH_TARGET } from './theme.js';

const PAUSE_MS = 120;

/** Calls `onSearch`, which must be stable, with the trimmed text once typing pauses. */
export function SearchBox({ label, onSearch }) {
  const { t } = useWording();
  const { rtl } = useTheme();
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => search.cancel, [search]);
  function change(next) {
    setText(next);
    search(next.trim());
  }
  return (
    <View style={styles.frame}>
      <TextBox
        testID="search"
        role="searchbox"
        dir={rtl ? 'rtl' : 'ltr'}
        returnKeyType="search"
        label={label}
        placeholder={label}
        value={text}
        onChangeText={change}
        style={styles.box}
      />
      <View style={styles.lens}>
        <Icon name="search" tone="muted" size={20} />
      </View>
      {text !== '' && (
        <IconButton icon="close" label={t('ui.clearSearch')} onPress={() => change('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  box: { paddingHorizontal: TOUCH_TARGET, fontSize: 16 },
  lens: { position: 'absolute', start: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});

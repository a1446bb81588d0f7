import { IconButton, useWording } from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { favorites } from '../redux/marks.js';
import { msg } from '../utils/expr/message.js';

/** `entry` is a module or a calculator. */
export function FavoriteStar({ entry: { key, titleKey }, style }) {
  const dispatch = useDispatch();
  const starred = favorites.has(useSlice('favorites'), key);
  const label = useWording().text(msg('ui.home.favorite', { name: msg(titleKey) }));
  return (
    <IconButton
      role="checkbox"
      aria-checked={starred}
      label={label}
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'star' : 'muted'}
      onPress={() => dispatch(favorites.toggle(key))}
      style={style}
    />
  );
}

export const SHORT_LIST = 16;

/** A stable sort in place. On a short list it is several times faster than the built-in one. */
export function shortSort(items, compare) {
  if (items.length > SHORT_LIST) return items.sort(compare);
  for (let i = 1; i < items.length; i++) {
    const item = items[i];
    let place = i;
    for (; place > 0 && compare(item, items[place - 1]) < 0; place--) items[place] = items[place - 1];
    items[place] = item;
  }
  return items;
}

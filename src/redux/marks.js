// Favorites and bookmarks: lists of {[idField], addedAt} that a tap toggles.

function markList(type, idField) {
  const has = (marks, id) => marks.some((mark) => mark[idField] === id);
  return {
    initial: [],
    has,
    toggle: (id) => ({ type, id, addedAt: new Date().toISOString() }),
    reducer(marks, { type: actionType, id, addedAt }) {
      if (actionType !== type) return marks;
      return has(marks, id) ? marks.filter((mark) => mark[idField] !== id) : [...marks, { [idField]: id, addedAt }];
    },
    isValid: (data) =>
      Array.isArray(data) &&
      data.every((mark) => typeof mark?.[idField] === 'string' && typeof mark.addedAt === 'string'),
    merge: (stored, current) => [...stored, ...current.filter((mark) => !has(stored, mark[idField]))],
  };
}

/** A calculatorKey is a module's key or "module/subType". */
export const favorites = markList('favorites/toggle', 'calculatorKey');
export const bookmarks = markList('bookmarks/toggle', 'formulaId');

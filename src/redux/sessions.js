export const MAX_SESSIONS = 20;

/** `locale` is kept because it decides what "1,5" in the inputs means. */
export function saveSession({ calculatorKey, inputs, locale, resultSummary }) {
  const [module, subType] = calculatorKey.split('/');
  const now = new Date();
  const id = `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
  return {
    type: 'sessions/save',
    session: { id, module, subType, inputs, locale, resultSummary, updatedAt: now.toISOString() },
  };
}

export const clearHistory = () => ({ type: 'sessions/clear' });

export const calculatorKeyOf = ({ module, subType }) => `${module}/${subType}`;

const isSameProblem = (a, b) =>
  calculatorKeyOf(a) === calculatorKeyOf(b) &&
  Object.keys({ ...a.inputs, ...b.inputs }).every(
    (name) => (a.inputs[name] ?? '').trim() === (b.inputs[name] ?? '').trim(),
  );

/** The newest first. Solving a problem again moves it up. */
export function sessionsReducer(sessions, action) {
  if (action.type === 'sessions/clear') return [];
  if (action.type !== 'sessions/save') return sessions;
  const earlier = sessions.find((session) => isSameProblem(session, action.session));
  const others = sessions.filter((session) => session !== earlier);
  return [{ ...action.session, id: earlier?.id ?? action.session.id }, ...others].slice(0, MAX_SESSIONS);
}

const isText = (value) => typeof value === 'string';

export const isSession = (data) =>
  ['id', 'module', 'subType', 'locale', 'resultSummary', 'updatedAt'].every((name) => isText(data?.[name])) &&
  data.inputs instanceof Object &&
  Object.values(data.inputs).every(isText);

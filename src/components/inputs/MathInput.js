import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { TextBox, useDock } from '../ui/index.js';
import { MathKeys, NUMBER_KEYS } from './MathKeys.js';

// The number pads have no minus, slash or letters.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password', default: 'default' });

/** A text box that, while it has the focus, docks the maths `keys` above the keyboard. They insert at the cursor. */
export function MathInput({ value, onChangeText, keys = NUMBER_KEYS, onFocus, onBlur, ...props }) {
  const dock = useDock();
  const [focused, setFocused] = useState(false);
  const [caret, setCaret] = useState();
  const selection = useRef(undefined);
  const insert = useRef(undefined);

  useEffect(() => {
    insert.current = ({ text, closing = '' }) => {
      const { start, end } = selection.current ?? { start: value.length, end: value.length };
      const typed = value.slice(0, start) + text + (closing && value.slice(start, end));
      selection.current = { start: typed.length, end: typed.length };
      onChangeText(typed + closing + value.slice(end));
      setCaret(selection.current);
    };
  });

  const keyNames = keys.join(' ');
  useEffect(() => {
    if (!focused) return undefined;
    const row = <MathKeys names={keyNames.split(' ')} onInsert={(key) => insert.current(key)} />;
    dock(row);
    return () => dock((docked) => (docked === row ? undefined : docked));
  }, [focused, dock, keyNames]);

  return (
    <TextBox
      dir="ltr"
      keyboardType={KEYBOARD}
      value={value}
      selection={caret}
      onChangeText={(text) => {
        setCaret(undefined);
        onChangeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
        setCaret(undefined);
      }}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

import { Platform, View } from 'react-native';

/** A view that sets the direction of all it holds, without a restart. Maths, plots and matrices stay left to right. */
export function Directed({ direction = 'ltr', style, ...props }) {
  return Platform.OS === 'web' ? (
    <View dir={direction} style={style} {...props} />
  ) : (
    <View style={[{ direction }, style]} {...props} />
  );
}

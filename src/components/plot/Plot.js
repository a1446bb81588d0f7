import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { OVERSCAN, clamp, createFrame, scaleView, withEqualUnits } from '../../utils/plot/viewport.js';
import { Directed, useWidth } from '../ui/index.js';
import { Labels, usePlacedLabels } from './Labels.js';
import { FrameContext, LabelBoxesContext, SamplingContext } from './context.js';
import { PanZoomArea, ScrubArea } from './gestures.js';

const LIKELY_MARGINS = 66;

/**
 * The viewport that all layers draw in, as wide as its container and always left to right. Children are SVG layers
 * (Grid, Curve, Region, Bars, Segment, Outline, Marker, Dots), painted in order, in the units of the maths.
 *   view        {xMin, xMax, yMin, yMax}; see viewAround and frameFunctions
 *   height      in pixels, or a function of the width; by default it suits the width
 *   equalUnits  widens the view so that circles are round
 *   inset       {left, right, top, bottom} pixels outside the view; Grid puts its numbers in a left or bottom one
 *   labels      [{x, y, content, ...}], see Labels; they keep clear of the functions in `avoid` where they can
 *   handles     Handle elements
 *   onPoint     ({x, y}, frame) for a tap or a sideways drag, which leaves the page free to scroll
 *   onMove      ({from, to, zoom}), as moveView takes it, makes the plot pan and zoom; onPoint then gets only taps
 *   onMoveEnd   when the fingers lift or the wheel rests
 *   sampledView while panning, the earlier view whose cached curves are moved
 * The drawing is hidden from screen readers: VizFrame's summary speaks for it.
 */
export function Plot({
  view,
  height,
  equalUnits,
  inset,
  labels,
  avoid,
  handles,
  onPoint,
  onMove,
  onMoveEnd,
  sampledView,
  children,
  testID,
  style,
}) {
  const [width, onLayout] = useWidth(LIKELY_MARGINS);
  const tall = Math.round(typeof height === 'function' ? height(width) : (height ?? clamp(0.85 * width, 240, 380)));
  const { xMin, xMax, yMin, yMax } = view;
  const { left = 0, right = 0, top = 0, bottom = 0 } = inset ?? {};

  const frame = useMemo(() => {
    const asked = { xMin, xMax, yMin, yMax };
    const shown = equalUnits ? withEqualUnits(asked, width - left - right, tall - top - bottom) : asked;
    return createFrame(shown, width, tall, { left, right, top, bottom });
  }, [xMin, xMax, yMin, yMax, equalUnits, width, tall, left, right, top, bottom]);
  const overscanned = useMemo(
    () => sampledView && createFrame(scaleView(sampledView, OVERSCAN), width * OVERSCAN, tall * OVERSCAN),
    [sampledView, width, tall],
  );
  const placed = usePlacedLabels(labels, frame, avoid);

  const point = (x, y) => onPoint?.({ x: frame.fromX(x), y: frame.fromY(y) }, frame);
  const share = ([x, y]) => [x / width, y / tall];
  const move = ({ from, to = from, zoom }) => onMove({ from: share(from), to: share(to), zoom });

  return (
    <Directed testID={testID} style={[{ height: tall }, style]} onLayout={onLayout}>
      <FrameContext value={frame}>
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={tall}>
            <SamplingContext value={overscanned ?? frame}>
              <LabelBoxesContext value={placed}>{children}</LabelBoxesContext>
            </SamplingContext>
            <Labels placed={placed} />
          </Svg>
        </View>
        {onMove ? (
          <PanZoomArea onMove={move} onMoveEnd={onMoveEnd} onTap={point} />
        ) : (
          onPoint && <ScrubArea onPoint={point} />
        )}
        {handles}
      </FrameContext>
    </Directed>
  );
}

const styles = StyleSheet.create({
  // A layer of its own, out of the flow, spares a browser from laying out and painting the page in each frame of a drag.
  drawing: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
    ...Platform.select({ web: { contain: 'strict', willChange: 'transform' } }),
  },
});

// Every gesture on a picture. Only a handle and a pannable plot take a vertical drag; elsewhere the page scrolls.
// Each area is an empty sheet over its parent, so that redrawing the picture does not set its gestures up again.
import debounce from 'lodash.debounce';
import { memo, useContext, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLatest } from '../ui/index.js';
import { DraggingContext } from './context.js';

const SLOP = 8;
const WHEEL_ZOOM = 0.002;
const WHEEL_REST_MS = 200;
const WHEEL_LINE_PIXELS = 16;
// Browsers report a trackpad's pinch as a wheel with the control key, in much smaller steps.
const TRACKPAD_BOOST = 5;

const pan = () => Gesture.Pan().runOnJS(true);
const tap = (onTap) =>
  Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onEnd(({ x, y }, tapped) => tapped && onTap(x, y));

const Area = memo(function Area({ gesture, scrolls, onPointerMove }) {
  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? 'pan-y' : 'none'}>
      <View collapsable={false} onPointerMove={onPointerMove} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** Reports a pan's events to `follow`, and then gives `release` what that last returned. */
function reporting(gesture, follow, release, setDragging) {
  let active = false;
  let last;
  function report(event) {
    if (active) last = follow(event);
  }
  gesture
    .onStart(() => {
      active = true;
      last = undefined;
      setDragging(true);
    })
    .onUpdate(report)
    .onEnd(() => {
      active = false;
      setDragging(false);
      if (last !== undefined) release(last);
    });
  return { gesture, report };
}

function freeDrag(grab, drag, release, setDragging) {
  let offset;
  const anyWay = pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = grab();
      offset = { x: x - absoluteX, y: y - absoluteY };
    });
  const follow = ({ absoluteX, absoluteY }) => drag(absoluteX + offset.x, absoluteY + offset.y);
  const { gesture, report } = reporting(anyWay, follow, release, setDragging);
  if (Platform.OS !== 'web') return { gesture };
  // On the web, Gesture Handler drops each move that crosses the view's edge, and a handle's edge keeps moving.
  return {
    gesture: gesture.onUpdate(() => {}),
    onPointerMove: ({ clientX, clientY }) => report({ absoluteX: clientX, absoluteY: clientY }),
  };
}

/**
 * An area centred on the pixel (x, y) that is dragged any way. `onDrag(x, y)` gets where its centre should now be,
 * and `onRelease` gets what that last returned.
 */
export function DragArea({ x, y, onDrag, onRelease }) {
  const setDragging = useContext(DraggingContext);
  const grab = useLatest(() => ({ x, y }));
  const drag = useLatest(onDrag);
  const release = useLatest(onRelease);
  const dragging = useMemo(() => freeDrag(grab, drag, release, setDragging), [grab, drag, release, setDragging]);
  return <Area {...dragging} />;
}

/** The same for an area that is tapped or dragged sideways, where `onPoint(x, y)` gets the pixel under the finger. */
export function ScrubArea({ onPoint, onRelease }) {
  const setDragging = useContext(DraggingContext);
  const point = useLatest(onPoint);
  const release = useLatest(onRelease);
  const gesture = useMemo(() => {
    const sideways = pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP]);
    return Gesture.Race(
      reporting(sideways, ({ x, y }) => point(x, y), release, setDragging).gesture,
      tap((x, y) => release(point(x, y))),
    );
  }, [point, release, setDragging]);
  return <Area gesture={gesture} scrolls />;
}

/** An area that is panned, pinched and wheeled. `onMove({from, to, zoom})` takes pixels, as `onTap(x, y)` does. */
export function PanZoomArea({ onMove, onMoveEnd, onTap }) {
  const element = useRef(undefined);
  const move = useLatest(onMove);
  const end = useLatest(onMoveEnd);
  const tapped = useLatest(onTap);
  // On the web, a pinch and the wheel are placed in the window rather than in the view.
  const zoomAt = useLatest((x, y, zoom) => {
    const { left, top } = Platform.OS === 'web' ? element.current.getBoundingClientRect() : { left: 0, top: 0 };
    onMove({ from: [x - left, y - top], zoom });
  });
  const gesture = useMemo(() => {
    const drag = pan()
      .minDistance(SLOP / 2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move({ from: [0, 0], to: [changeX, changeY] }))
      .onEnd(() => end());
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) => zoomAt(focalX, focalY, scaleChange))
      .onEnd(() => end());
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap(tapped));
  }, [move, zoomAt, end, tapped]);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const target = element.current;
    const endSoon = debounce(end, WHEEL_REST_MS);
    function onWheel(event) {
      event.preventDefault();
      const pixels = event.deltaY * (event.deltaMode ? WHEEL_LINE_PIXELS : 1) * (event.ctrlKey ? TRACKPAD_BOOST : 1);
      zoomAt(event.clientX, event.clientY, Math.exp(-WHEEL_ZOOM * pixels));
      endSoon();
    }
    target.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      endSoon.cancel();
      target.removeEventListener('wheel', onWheel);
    };
  }, [zoomAt, end]);

  return (
    <View ref={element} style={StyleSheet.absoluteFill}>
      <Area gesture={gesture} />
    </View>
  );
}

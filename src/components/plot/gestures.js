// Every gesture on a picture. Only a handle and a pannable plot take a vertical drag; elsewhere the page scrolls.
import { useContext, useEffect, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DraggingContext } from './context.js';
import { useLatest } from './hooks.js';

const SLOP = 8;
const WHEEL_ZOOM = 0.002;
const WHEEL_LINE_PIXELS = 16;
// Browsers report a trackpad's pinch as a wheel with the control key, in much smaller steps.
const TRACKPAD_BOOST = 5;

const pan = () => Gesture.Pan().runOnJS(true);
const tap = (onTap) =>
  Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onEnd(({ x, y }, tapped) => tapped && onTap(x, y));

function Area({ gesture, scrolls, ...props }) {
  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? 'pan-y' : 'none'}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}

function freeDrag(grab, drag, release, setDragging) {
  let start;
  return pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      start = { absoluteX, absoluteY, ...grab() };
    })
    .onStart(() => setDragging(true))
    .onUpdate(({ absoluteX, absoluteY }) =>
      drag(start.x + absoluteX - start.absoluteX, start.y + absoluteY - start.absoluteY),
    )
    .onEnd(() => {
      setDragging(false);
      release();
    });
}

/** A view centred on the pixel (x, y) that is dragged any way. `onDrag(x, y)` gets where its centre should now be. */
export function DragArea({ x, y, onDrag, onRelease, ...props }) {
  const setDragging = useContext(DraggingContext);
  const grab = useLatest(() => ({ x, y }));
  const drag = useLatest(onDrag);
  const release = useLatest(onRelease);
  const gesture = useMemo(() => freeDrag(grab, drag, release, setDragging), [grab, drag, release, setDragging]);
  return <Area gesture={gesture} {...props} />;
}

/** A view that is tapped or dragged sideways. `onPoint(x, y)` gets the pixel under the finger. */
export function ScrubArea({ onPoint, onRelease, ...props }) {
  const setDragging = useContext(DraggingContext);
  const point = useLatest(onPoint);
  const release = useLatest(onRelease);
  const gesture = useMemo(() => {
    const scrub = pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(() => setDragging(true))
      .onUpdate(({ x, y }) => point(x, y))
      .onEnd(() => {
        setDragging(false);
        release();
      });
    const jump = tap((x, y) => {
      point(x, y);
      release();
    });
    return Gesture.Race(scrub, jump);
  }, [point, release, setDragging]);
  return <Area gesture={gesture} scrolls {...props} />;
}

/** A view that is panned, pinched and wheeled. `onMove({from, to, zoom})` takes pixels, as `onTap(x, y)` does. */
export function PanZoomArea({ onMove, onTap, children, ...props }) {
  const element = useRef(undefined);
  const move = useLatest(onMove);
  const tapped = useLatest(onTap);
  const gesture = useMemo(() => {
    const drag = pan()
      .minDistance(SLOP / 2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move({ from: [0, 0], to: [changeX, changeY] }));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) => move({ from: [focalX, focalY], zoom: scaleChange }));
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap(tapped));
  }, [move, tapped]);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const target = element.current;
    function onWheel(event) {
      event.preventDefault();
      const { left, top } = target.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode ? WHEEL_LINE_PIXELS : 1) * (event.ctrlKey ? TRACKPAD_BOOST : 1);
      move({ from: [event.clientX - left, event.clientY - top], zoom: Math.exp(-WHEEL_ZOOM * pixels) });
    }
    target.addEventListener('wheel', onWheel, { passive: false });
    return () => target.removeEventListener('wheel', onWheel);
  }, [move]);

  return (
    <Area gesture={gesture} {...props}>
      <View ref={element}>{children}</View>
    </Area>
  );
}

import { panned, pointAt, sizeAt, toggledZoom, zoomed } from '../../../utils/viewport';
import { acceptsTap } from '../secondTap';

const SLOP = 6;
const DOUBLE_TAP = { ms: 300, reach: 40, reachOnTool: 8 };
const FLING = { ms: 750, leastSpeed: 0.25, staleMs: 80 };

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const midpoint = ([a, b = a]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/**
 * The responder props of a zoomable. Two fingers always move the view. One finger is first offered to
 * the tool, as fractions of the content: its `tap` may return a way to take the tap back, should it
 * prove half of a double tap, and its `drag` returns `{ move, end, cancel }` or nothing.
 */
export function createTouches(camera) {
  let tool;
  let gesture;
  let lastTap;

  const fingersOf = ({ touches }) =>
    touches.slice(0, 2).map(({ pageX, pageY }) => ({ x: pageX - gesture.left, y: pageY - gesture.top }));
  const onContent = (point) => pointAt(camera.frame, camera.view, point);
  const contentSize = () => sizeAt(camera.frame, camera.view.scale);

  function dropDrag() {
    gesture.drag?.cancel();
    gesture.drag = null;
  }

  function followFingers({ nativeEvent }) {
    gesture.fingers = fingersOf(nativeEvent);
    if (gesture.fingers.length < 2) return;
    dropDrag();
    Object.assign(gesture, { hasMoved: true, speed: null });
  }

  function pan([finger], time) {
    const [dx, dy] = [finger.x - gesture.fingers[0].x, finger.y - gesture.fingers[0].y];
    const elapsed = Math.max(time - gesture.time, 8);
    Object.assign(gesture, { time, speed: { x: dx / elapsed, y: dy / elapsed } });
    camera.jump(panned, dx, dy);
  }

  function pinch(fingers) {
    const factor = distance(...fingers) / Math.max(1, distance(...gesture.fingers));
    camera.jump(zoomed, factor, midpoint(gesture.fingers), midpoint(fingers));
  }

  function tap(event) {
    const [point, time] = [gesture.start, event.nativeEvent.timestamp];
    const reach = lastTap?.takeBack ? DOUBLE_TAP.reachOnTool : DOUBLE_TAP.reach;
    if (lastTap && time - lastTap.time < DOUBLE_TAP.ms && distance(point, lastTap.point) < reach) {
      lastTap.takeBack?.();
      lastTap = null;
      camera.glide(toggledZoom, point);
    } else if (acceptsTap(event, camera)) {
      lastTap = { point, time, takeBack: tool?.tap(onContent(point), contentSize()) };
    }
  }

  function fling({ speed, time }, now) {
    if (!speed || now - time > FLING.staleMs || Math.hypot(speed.x, speed.y) < FLING.leastSpeed) return;
    // A cubic ease-out starts at three times its mean speed.
    camera.glideFor(FLING.ms, panned, (speed.x * FLING.ms) / 3, (speed.y * FLING.ms) / 3);
  }

  const responder = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY, timestamp } }) {
      camera.halt();
      const start = { x: locationX, y: locationY };
      gesture = { left: pageX - locationX, top: pageY - locationY, start, fingers: [start], time: timestamp };
      // Keeps Android's own views from taking the touch.
      return true;
    },
    onResponderStart: followFingers,
    onResponderEnd: followFingers,
    onResponderMove(event) {
      const fingers = fingersOf(event.nativeEvent);
      if (fingers.length !== gesture.fingers.length) return followFingers(event);
      if (!gesture.hasMoved) {
        if (distance(fingers[0], gesture.start) < SLOP) return undefined;
        gesture.hasMoved = true;
        gesture.drag = tool?.drag(onContent(gesture.start), contentSize());
      }
      if (fingers.length > 1) pinch(fingers);
      else if (gesture.drag) gesture.drag.move(onContent(fingers[0]));
      else pan(fingers, event.nativeEvent.timestamp);
      gesture.fingers = fingers;
      return undefined;
    },
    onResponderRelease(event) {
      if (gesture.drag) gesture.drag.end();
      else if (gesture.hasMoved) fling(gesture, event.nativeEvent.timestamp);
      else tap(event);
    },
    onResponderTerminate: dropDrag,
  };

  return {
    responder,
    setTool(next) {
      tool = next;
    },
  };
}

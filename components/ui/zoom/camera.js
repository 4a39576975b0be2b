import { Animated, Easing } from 'react-native';

import { bandOf, reframed, openingView } from '../../../utils/viewport';

const GLIDE_MS = 220;
const REST_MS = 120;

/**
 * Holds a zoomable's view outside React, so that a gesture moves it without rendering. `onRest` hears
 * the scale once it stops changing, and the band in sight every quarter of a screen.
 */
export function createCamera(onRest) {
  const animated = { x: new Animated.Value(0), y: new Animated.Value(0), scale: new Animated.Value(1) };
  const progress = new Animated.Value(0);
  let rested;
  let timer;

  function rest(scale = camera.view.scale) {
    rested = { scale, y: camera.view.y };
    onRest({ frame: camera.frame, scale, ...bandOf(camera.frame, camera.view) });
  }

  function place(view) {
    camera.view = view;
    Object.entries(animated).forEach(([name, value]) => value.setValue(view[name]));
  }

  function move(view) {
    place(view);
    if (Math.abs(view.y - rested.y) > camera.frame.height / 4) rest(rested.scale);
    clearTimeout(timer);
    timer = setTimeout(() => rest(), REST_MS);
  }

  function halt() {
    progress.stopAnimation();
    progress.removeAllListeners();
  }

  const camera = {
    animated,
    frame: null,
    view: null,
    halt,
    setFrame(frame) {
      halt();
      place(camera.frame ? reframed(camera.frame, camera.view, frame) : openingView(frame));
      camera.frame = frame;
      rest();
    },
    /** `rule` is a function of utils/viewport, which gives the next view from this frame and view. */
    jump(rule, ...values) {
      halt();
      move(rule(camera.frame, camera.view, ...values));
    },
    glide: (rule, ...values) => camera.glideFor(GLIDE_MS, rule, ...values),
    glideFor(duration, rule, ...values) {
      halt();
      const from = camera.view;
      const to = rule(camera.frame, from, ...values);
      const between = (name, share) => to[name] + (from[name] - to[name]) * (1 - share);
      progress.setValue(0);
      progress.addListener(({ value }) =>
        move({ x: between('x', value), y: between('y', value), scale: between('scale', value) }),
      );
      const easing = Easing.out(Easing.cubic);
      Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: false }).start();
    },
    close() {
      halt();
      clearTimeout(timer);
    },
  };
  return camera;
}

import { clamp, panned, zoomed } from '../../../utils/viewport';
import { KEY_STEPS } from './steps';

const LINE_HEIGHT = 16;

/** The wheel scrolls, and zooms with Ctrl, which is also how a trackpad reports a pinch. */
export function listenToDesktop(element, camera) {
  function onWheel(event) {
    event.preventDefault();
    const unit = event.deltaMode ? LINE_HEIGHT : 1;
    const { left, top } = element.getBoundingClientRect();
    const pointer = { x: event.clientX - left, y: event.clientY - top };
    if (event.ctrlKey || event.metaKey)
      camera.jump(zoomed, Math.exp(-clamp(event.deltaY * unit, -40, 40) / 100), pointer);
    else camera.jump(panned, -event.deltaX * unit, -event.deltaY * unit);
  }

  function onKey(event) {
    if (!KEY_STEPS[event.key] || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    camera.glide(KEY_STEPS[event.key]);
  }

  const listening = new AbortController();
  element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
  element.addEventListener('keydown', onKey, { signal: listening.signal });
  Object.assign(element.style, { touchAction: 'none', userSelect: 'none', webkitUserSelect: 'none' });
  return () => listening.abort();
}

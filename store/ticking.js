import { momentAt, toDay } from '../utils/dates';

const MINUTE = 60_000;

/** The session's view of the clock, which deadlines are read against. */
export const timeAt = (date) => ({ today: toDay(date), now: momentAt(date) });

/** Keeps that view true as each minute turns, and so at midnight. Returns a function that stops it. */
export function keepTime({ clock, setSession }) {
  let timer;
  function wait() {
    timer = setTimeout(tick, MINUTE - (clock().getTime() % MINUTE));
  }
  function tick() {
    setSession(timeAt(clock()));
    wait();
  }
  wait();
  return () => clearTimeout(timer);
}

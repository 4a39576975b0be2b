import { isCurrency } from '../utils/currencies';

// A field is { accepts(value), fallback, limit }. One without a fallback must always be given.

export const NOTE_LIMIT = 5000;

const field = (accepts, fallback) => ({ accepts, fallback });
const isText = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const matching = (pattern) => (fallback) =>
  field((value) => isText(value) && (value === fallback || pattern.test(value)), fallback);

/** The limit binds what is typed. A longer text that is already stored still opens. */
export const text = (limit, fallback = '') => ({ ...field(isText, fallback), limit });
export const requiredText = (limit) => ({ ...field(isText), limit });
export const id = () => field((value) => isText(value) && value !== '');
export const flag = (fallback = false) => field((value) => typeof value === 'boolean', fallback);
export const whole = (fallback) => field((value) => Number.isSafeInteger(value) && value >= 0, fallback);
export const decimal = (fallback) => field(Number.isFinite, fallback);
export const oneOf = (choices, fallback) => field((value) => choices.includes(value), fallback);
export const currency = () => field(isCurrency);
export const day = matching(/^\d{4}-\d\d-\d\d$/);
export const time = matching(/^\d\d:\d\d$/);
export const moment = matching(/^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/);
export const instant = matching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

/** A generated name in a folder of the private folder, and never a way out of it. */
export const path = matching(/^[\w-]+\/[\w-][\w.-]*$/);

export const orNull = ({ accepts }) => field((value) => value === null || accepts(value), null);

export const list = ({ accepts }) => field((value) => Array.isArray(value) && value.every(accepts), []);

export const lookup = ({ accepts }) =>
  field((value) => isObject(value) && Object.values(value).every(accepts), {});

export const shape = (fields, fallback) =>
  field(
    (value) => isObject(value) && Object.entries(fields).every(([name, { accepts }]) => accepts(value[name])),
    fallback,
  );

/** Fractions of the upright page, before the merchant's own rotation. */
export const box = shape({ x: decimal(), y: decimal(), width: decimal(), height: decimal() });

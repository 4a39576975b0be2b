import { useRead } from '../context/WorkbenchContext';

/** The local moment, to the minute. */
export const useNow = () => useRead((read) => read.session().now);

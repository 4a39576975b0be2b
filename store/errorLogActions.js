import { withError } from '../services/errors/errorLog';

export const createErrorLogActions = ({ records, read, now }) => ({
  logError(error, screen) {
    // Data that has not opened is left untouched.
    if (read.session().phase === 'ready')
      records.put([['errors', null, withError(records.get('errors') ?? [], error, screen, now())]]);
  },
});

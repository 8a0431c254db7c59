import { unavailable } from '../../errors';

const STORAGE_FAULT = /^SQLITE_(?:FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

export function explain(error: Error & { code?: string }): Error {
  return STORAGE_FAULT.test(error.code ?? '')
    ? unavailable('The server cannot use its storage. Its disk may be full.', error)
    : error;
}

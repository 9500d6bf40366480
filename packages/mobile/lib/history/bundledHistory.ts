import historyFile from '../../../server/src/tickertile/data/history.json';
import type { History } from './types';

/** The figures that `tickertile history bundle` wrote. A new server serves the same file. */
export const BUNDLED_HISTORY: History = historyFile;

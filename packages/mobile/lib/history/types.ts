import type { ApiSchemas } from '@/lib/api/types';

export type History = ApiSchemas['History'];
export type HistoryCloses = ApiSchemas['HistoryCloses'];
export type HistoryYear = ApiSchemas['HistoryYear'];
export type Drawdown = ApiSchemas['Drawdown'];

import { integer, text } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '@/domain/local-date';

export const booleanColumn = () => integer({ mode: 'boolean' });
export const timestampColumn = () => integer({ mode: 'timestamp_ms' });
export const localDateColumn = () => text().$type<LocalDate>();

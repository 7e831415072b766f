import { integer, text } from 'drizzle-orm/sqlite-core';

export const defineBooleanColumn = () => integer({ mode: 'boolean' }).notNull();
export const defineJsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>();

import { EventEmitter } from 'node:events';

/** Invalidates this process's cache of live sites. Other processes rely on its expiry. */
export const siteEvents = new EventEmitter<{ change: [] }>();

import { resolve } from 'node:path';

export const PREVIEW_DIRECTORY = resolve(process.env.PREVIEW_DIRECTORY ?? 'dist/preview');
export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

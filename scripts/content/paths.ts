import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/catalog/generated');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/content');

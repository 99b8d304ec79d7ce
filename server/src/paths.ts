import path from 'node:path';

// Both src/ and dist/ sit directly inside the server's folder.
const SERVER_FOLDER = path.join(__dirname, '..');

export const SETTINGS_FILE = path.join(SERVER_FOLDER, '.env');
export const MIGRATIONS_FOLDER = path.join(SERVER_FOLDER, 'drizzle');

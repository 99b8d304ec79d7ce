import compression from 'compression';

export const compressReplies = compression();

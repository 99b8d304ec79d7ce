import compression from 'compression';

// Half the work of the default level, for a seventh more bytes.
export const compressReplies = compression({level: 3, chunkSize: 64 * 1024});

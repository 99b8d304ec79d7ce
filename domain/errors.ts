/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalidInput: 400,
  areaTooLarge: 400,
  wrongCode: 400,
  signInRequired: 401,
  forbidden: 403,
  suspended: 403,
  editWindowClosed: 403,
  notFound: 404,
  alreadyDecided: 409,
  tooManyFavourites: 409,
  bodyTooLarge: 413,
  tooManyRequests: 429,
  dailyLimit: 429,
  voteTooSoon: 429,
  internal: 500,
  unavailable: 503,
  mailUnavailable: 503,
  noAddress: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  error: {
    code: ErrorCode;
    message: string;
    /** What is wrong with each named field. */
    fields?: Record<string, string>;
  };
}

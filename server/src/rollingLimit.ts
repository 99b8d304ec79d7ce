/**
 * Milliseconds until a rolling window has room for one more entry, or 0.
 * `entries` are those inside the window, oldest first.
 */
export function waitForRoom(
  entries: {createdAt: number}[],
  limit: number,
  windowStart: number,
): number {
  const blocking = entries.at(-limit);
  return blocking ? blocking.createdAt - windowStart : 0;
}

/** What the dev server and its panel tell each other. */

export const NETWORKS = [
  'normal',
  'slow',
  'failing',
  'offline',
  '401',
] as const;
export type Network = (typeof NETWORKS)[number];

export interface MailedCode {
  to: string;
  code: string;
}

export interface DevState {
  network: Network;
  clockOffsetMs: number;
  /** Newest first. */
  codes: MailedCode[];
}

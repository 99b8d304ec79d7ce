import {MINUTE_MS, SIGN_IN_CODE_LIFE_MS} from '@hitoiki/domain';

import type {Mail} from './mailer';

const MINUTES = SIGN_IN_CODE_LIFE_MS / MINUTE_MS;

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'ひといき 確認コード / Hitoiki sign-in code',
    text: [
      code,
      `この確認コードをアプリに入力してください。有効期限は${MINUTES}分です。お心当たりがない場合は、このメールを破棄してください。`,
      `Enter this code in Hitoiki within ${MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

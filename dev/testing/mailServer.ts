import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback. It refuses a mail if `receive` rejects. */
export async function startMailServer(
  receive: (mail: {head: string; code: string}) => unknown,
) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      text(stream)
        .then(raw => {
          const [head = '', code = ''] = raw.split('\r\n\r\n');
          return receive({head, code});
        })
        .then(() => done(), done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}

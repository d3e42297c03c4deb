import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 2000;

export interface InboxMessage extends ParsedMail {
  id: number;
  sender: string;
  recipient: string;
  raw: Buffer;
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps messages in memory and relays nothing. */
export async function startInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  let lastId = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      // The stream fails when a client disconnects in the middle of a message.
      const raw = await readToBuffer(stream).catch(() => undefined);
      if (!raw) {
        return;
      }
      const message = {
        ...(await simpleParser(raw, { skipTextToHtml: true })),
        id: ++lastId,
        sender: envelope.mailFrom ? envelope.mailFrom.address : '',
        recipient: envelope.rcptTo[0]?.address ?? '',
        raw,
      };
      if (messages.push(message) > MAX_MESSAGE_COUNT) {
        messages.shift();
      }
      onMessage?.(message);
      callback();
    },
  });
  // A client that disconnects abruptly must not stop the inbox.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

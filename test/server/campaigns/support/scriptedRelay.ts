import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** Makes a script end the connection without a reply. */
export const DROP_CONNECTION = 'drop';

/**
 * A loopback SMTP relay. A function in `relay.script` (`connect`, `mailFrom`, `rcptTo` or
 * `data`) may return a reply such as "451 4.3.0 Later", or `DROP_CONNECTION`.
 */
export async function startScriptedRelay(serverOptions = {}) {
  const socketsByPort = new Map();
  const relay = { script: {}, acceptedRecipients: [] };

  async function runStep(name, address, session, callback) {
    const reply = await relay.script[name]?.(address);
    if (reply === DROP_CONNECTION) {
      socketsByPort.get(session.remotePort).destroy();
    } else if (reply) {
      const responseCode = Number(reply.slice(0, 3));
      callback(Object.assign(new Error(reply.slice(4)), { responseCode }));
    } else {
      if (name === 'data') {
        relay.acceptedRecipients.push(address);
      }
      callback();
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) => runStep('connect', '', session, callback),
    onMailFrom: ({ address }, session, callback) =>
      runStep('mailFrom', address, session, callback),
    onRcptTo: ({ address }, session, callback) =>
      runStep('rcptTo', address, session, callback),
    onData(stream, session, callback) {
      const [{ address }] = session.envelope.rcptTo;
      // A killed client leaves an incomplete message, which is not accepted.
      stream.on('error', () => {});
      stream.on('end', () => runStep('data', address, session, callback));
      stream.resume();
    },
    ...serverOptions,
  });
  smtpServer.on('error', () => {});
  smtpServer.server.on('connection', socket =>
    socketsByPort.set(socket.remotePort, socket),
  );
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}

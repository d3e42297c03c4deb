import express, { type Express } from 'express';
import { PageShell } from '../../../server/src/platform/pages/PageShell';
import { renderDocument } from '../../../server/src/platform/pages/sendPage';
import { resolveServerPath } from '../../../server/src/platform/paths';
import type { Inbox, InboxMessage } from './inbox';

const FRAME_STYLE = {
  width: '100%',
  height: '75vh',
  border: 0,
  borderRadius: 12,
};

function MessageList({ messages }: { messages: InboxMessage[] }) {
  return (
    <PageShell title="Inbox" businessName="Development inbox" isWide>
      <meta httpEquiv="refresh" content="3" />
      <section className="card">
        <h1>Inbox</h1>
        {messages.length === 0 && (
          <p className="muted">Mail that the server sends appears here.</p>
        )}
        {messages.map(({ id, subject, recipient }) => (
          <p key={id}>
            <a href={`/messages/${id}`}>{subject}</a>
            <br />
            <span className="muted">To {recipient}</span>
          </p>
        ))}
      </section>
    </PageShell>
  );
}

function MessageView({ message }: { message: InboxMessage }) {
  const path = `/messages/${message.id}`;
  return (
    <PageShell
      title={message.subject ?? ''}
      businessName="Development inbox"
      isWide
    >
      <section className="card">
        <h1>{message.subject}</h1>
        <p className="muted">
          From {message.from?.text} to {message.recipient}
        </p>
        <a href="/">Inbox</a> · <a href={`${path}/raw`}>Source</a>
        {message.attachments.map((attachment, index) => (
          <span key={index}>
            {' '}
            ·{' '}
            <a href={`${path}/attachments/${index}`}>
              {attachment.filename ?? attachment.contentType}
            </a>
          </span>
        ))}
      </section>
      <iframe
        title="Message"
        style={FRAME_STYLE}
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={`<base target="_blank">${message.html}`}
      />
    </PageShell>
  );
}

export function createInboxApp(inbox: Inbox): Express {
  const app = express();
  app.use('/assets', express.static(resolveServerPath('assets')));
  app.get('/', (_request, response) => {
    response.send(
      renderDocument(
        <MessageList messages={inbox.messages.slice(-200).reverse()} />,
      ),
    );
  });
  app.get('/messages.json', (request, response) => {
    const messages = inbox.messages.filter(
      ({ recipient }) => !request.query.to || recipient === request.query.to,
    );
    response.json(
      messages.map(({ id, recipient, subject, text, html }) => ({
        id,
        recipient,
        subject,
        text,
        html,
      })),
    );
  });
  app.get('/messages/:id{/:part}{/:index}', (request, response, next) => {
    const { id, part, index } = request.params;
    const message = inbox.messages.find(
      candidate => candidate.id === Number(id),
    );
    const attachment = message?.attachments[Number(index)];
    if (!message) {
      next();
    } else if (attachment) {
      response
        .attachment(attachment.filename)
        .type(attachment.contentType)
        .send(attachment.content);
    } else if (part === 'raw') {
      response.type('text').send(message.raw);
    } else {
      response.send(renderDocument(<MessageView message={message} />));
    }
  });
  return app;
}

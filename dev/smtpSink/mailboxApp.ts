import { Hono } from 'hono';
import { html } from 'hono/html';
import type { SinkMessage } from './messageStore';

type Html = ReturnType<typeof html>;

function renderMessage(message: SinkMessage): Html {
  const attachmentLinks = message.attachments.map(
    ({ fileName }, index) =>
      html`<a href="/messages/${message.id}/attachments/${index}" target="_blank">${fileName}</a>`,
  );
  return html`<article>
    <details>
      <summary>
        <strong>${message.subject}</strong>
        <p>
          To ${message.recipients.join(', ')} · ${new Date(message.receivedAt).toLocaleString()}
        </p>
      </summary>
      <p>From ${message.from}</p>
      ${
        message.html
          ? html`<iframe
              title="Message"
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              loading="lazy"
              srcdoc="${`<base target="_blank">${message.html}`}"
            ></iframe>`
          : html`<pre>${message.text}</pre>`
      }
    </details>
    ${attachmentLinks}
  </article>`;
}

function renderPage(messages: SinkMessage[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Triplicate dev mailbox</title>
      <link rel="icon" href="data:," />
      <style>
        body {
          max-width: 800px;
          margin: 0 auto;
          padding: 16px;
          background: #f4f6fa;
          color: #111827;
          font:
            15px system-ui,
            sans-serif;
        }
        h1,
        a {
          color: #1a237e;
        }
        article {
          margin: 12px 0;
          padding: 16px;
          border-radius: 14px;
          background: white;
        }
        summary {
          cursor: pointer;
        }
        p {
          margin: 4px 0;
          color: #5b6472;
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
        }
        iframe {
          width: 100%;
          height: 420px;
          border: 0;
        }
        a {
          display: inline-block;
          margin: 8px 16px 0 0;
        }
      </style>
      <h1>Dev mailbox</h1>
      <p>Every email that the dev server sends arrives here. Reload to see new ones.</p>
      ${messages.map(renderMessage)}
    </html>`;
}

/** A page of the received messages, and the same as JSON at `/messages?to=address`. */
export function createMailboxApp(messages: SinkMessage[]): Hono {
  return new Hono()
    .get('/', context => context.html(renderPage(messages)))
    .get('/messages', context => {
      const address = context.req.query('to')?.toLowerCase();
      return context.json(
        messages.filter(({ recipients }) => !address || recipients.includes(address)),
      );
    })
    .get('/messages/:id/attachments/:index', context => {
      const { id, index } = context.req.param();
      const attachment = messages.find(message => message.id === id)?.attachments[Number(index)];
      if (!attachment) {
        return context.notFound();
      }
      return context.body(Buffer.from(attachment.base64, 'base64'), 200, {
        'Content-Type': attachment.contentType,
        'Content-Disposition': `inline; filename*=UTF-8''${encodeURIComponent(attachment.fileName)}`,
      });
    });
}

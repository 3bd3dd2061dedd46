import { createTokenStylesheet } from '@fuel-card/client/css-variables';
import { formatNumber } from '@fuel-card/domain/format';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Logger } from '@fuel-card/server/platform/logger';
import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import type { Collection, MobileMoneyStandIn } from '../stand-ins/mobile-money.ts';
import { settleCollection } from './settle-collection.ts';

const STYLESHEET = `${createTokenStylesheet()}
  body { margin: 0; padding: var(--space-lg); font: var(--font-body);
    color: var(--color-text); background: var(--color-background); }
  main { max-width: 22rem; margin: 10vh auto; padding: var(--space-xl);
    border-radius: var(--radius-card); background: var(--color-surface); }
  main, form { display: grid; gap: var(--space-md); }
  h1, p { margin: 0; }
  h1 { font: var(--font-title); }
  strong { font: var(--font-display); }
  small { font: var(--font-caption); color: var(--color-text-muted); }
  button { min-height: var(--min-target-size); font: var(--font-label); cursor: pointer;
    border: 1px solid var(--color-border); border-radius: var(--radius-control);
    color: inherit; background: none; }
  button[value='succeeded'] { border: 0; color: var(--color-on-primary);
    background: var(--color-primary); }`;

const CONTENT_BY_STATUS = {
  pending: html`<form method="post">
    <button name="status" value="succeeded">Approve</button>
    <button name="status" value="failed">Decline</button>
  </form>`,
  succeeded: html`<p role="status">Payment approved. Close this page and return to the app.</p>`,
  failed: html`<p role="status">Payment declined. Close this page and return to the app.</p>`,
};

function renderPage(collection: Collection): ReturnType<typeof html> {
  const { operatorName, phone, amount, currency, status } = collection;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${operatorName} checkout</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <main>
          <h1>${operatorName}</h1>
          <strong>${formatNumber(amount, 'en')} ${currency}</strong>
          <p>From the wallet of ${phone}</p>
          ${CONTENT_BY_STATUS[status]}
          <small>A stand-in for the operator's payment page. No real money moves.</small>
        </main>
      </body>
    </html>`;
}

/** The operator's own payment page, to which the redirect flow sends the payer. */
export function createCheckoutApp(mobileMoney: MobileMoneyStandIn, logger: Logger): Hono {
  async function getCollection(reference: string): Promise<Collection> {
    const collection = await mobileMoney.findCollection(reference);
    if (!collection) throw new RefusalError({ code: 'not_found' });
    return collection;
  }

  const app = new Hono();
  app.get('/:reference{[0-9a-f-]+}', async (context) =>
    context.html(renderPage(await getCollection(context.req.param('reference')))),
  );
  app.post('/:reference{[0-9a-f-]+}', async (context) => {
    const collection = await getCollection(context.req.param('reference'));
    const { status } = await context.req.parseBody();
    if (collection.status === 'pending' && (status === 'succeeded' || status === 'failed')) {
      await settleCollection(collection.reference, { status }, { mobileMoney, logger });
    }
    return context.redirect(context.req.path, 303);
  });
  return app;
}

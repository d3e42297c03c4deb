import express, { type Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PageShell } from './PageShell';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

interface MessagePage {
  title: string;
  message: string;
  businessName?: string;
  isSuccess?: boolean;
}

export const parseFormBody = express.urlencoded({
  extended: false,
  limit: '100kb',
});

export function renderDocument(document: ReactElement): string {
  return `<!doctype html>${renderToStaticMarkup(document)}`;
}

export function sendPage(response: Response, page: ReactElement): void {
  response.set({
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    'Cache-Control': 'no-store',
  });
  response.type('html').send(renderDocument(page));
}

export function sendMessagePage(
  response: Response,
  { title, message, businessName, isSuccess }: MessagePage,
): void {
  sendPage(
    response,
    <PageShell title={title} businessName={businessName}>
      <section className="card centered">
        <span
          className={isSuccess ? 'status-icon success' : 'status-icon'}
          aria-hidden="true"
        />
        <h1>{title}</h1>
        <p className="muted">{message}</p>
      </section>
    </PageShell>,
  );
}

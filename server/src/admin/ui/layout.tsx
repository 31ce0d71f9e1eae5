import type { ComponentChildren } from 'preact';
import { usePage } from '../http/render-page.js';
import { Icon } from './icon.js';
import { findNoticeText } from './notices.js';
import { Sidebar } from './sidebar.js';
import { Notice } from './status.js';
import { Emphasized } from './text.js';

const STYLESHEETS = ['base', 'layout', 'controls', 'content'];

export function HtmlDocument({ title, children }: { title: string; children: ComponentChildren }) {
  return (
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title.replaceAll('*', '')} · Painel do Viço`}</title>
        <link rel="icon" href="/admin/assets/icon.svg" />
        {STYLESHEETS.map((name) => (
          <link rel="stylesheet" href={`/admin/assets/${name}.css`} />
        ))}
        <script type="module" src="/admin/assets/forms.js" />
      </head>
      <body>{children}</body>
    </html>
  );
}

export function RedirectNotice() {
  const text = findNoticeText(usePage().query);
  return text ? (
    <Notice tone="success" role="status">
      {text}
    </Notice>
  ) : null;
}

interface LayoutProps {
  title: string;
  /** The sidebar link to mark, where the page's own path is not under it. */
  section?: string;
  children: ComponentChildren;
}

export function Layout({ title, section, children }: LayoutProps) {
  const { member } = usePage();
  return (
    <HtmlDocument title={title}>
      <div class={member ? 'shell' : undefined}>
        {member && <Sidebar member={member} section={section} />}
        <main id="content" class="stack">
          {children}
        </main>
      </div>
    </HtmlDocument>
  );
}

interface PageProps extends Omit<LayoutProps, 'children'> {
  /** Set when `title` is a record's name, in which an asterisk is only an asterisk. */
  isTitleLiteral?: boolean;
  eyebrow?: string;
  back?: { href: string; label: string };
  description?: ComponentChildren;
  actions?: ComponentChildren;
  children?: ComponentChildren;
}

export function Page({
  title,
  isTitleLiteral,
  section,
  eyebrow,
  back,
  description,
  actions,
  children,
}: PageProps) {
  return (
    <Layout title={title} section={section}>
      <header class="page-header">
        <div>
          {back && (
            <a class="eyebrow back-link" href={back.href}>
              <Icon name="caret-left" />
              {back.label}
            </a>
          )}
          {eyebrow && <p class="eyebrow">{eyebrow}</p>}
          <h1>{isTitleLiteral ? title : <Emphasized text={title} />}</h1>
          {description && <p class="page-description">{description}</p>}
        </div>
        {actions && <div class="actions">{actions}</div>}
      </header>
      <RedirectNotice />
      {children}
    </Layout>
  );
}

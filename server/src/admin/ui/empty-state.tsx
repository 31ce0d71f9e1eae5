import type { ComponentChildren } from 'preact';
import { Icon, type IconName } from './icon.js';
import { Emphasized } from './text.js';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** 1 when it is the whole page. */
  level?: 1 | 2;
  children?: ComponentChildren;
}

export function EmptyState({ icon, title, message, level = 2, children }: EmptyStateProps) {
  const Heading = level === 1 ? 'h1' : 'h2';
  return (
    <div class={level === 1 ? 'empty-state empty-state-page' : 'empty-state'}>
      <span class="empty-state-art">
        <Icon name={icon} />
      </span>
      <Heading>
        <Emphasized text={title} />
      </Heading>
      <p>{message}</p>
      {children && <div class="actions">{children}</div>}
    </div>
  );
}

export function NoMatches({ query }: { query: string }) {
  return (
    <EmptyState
      icon="magnifying-glass"
      title="Nada *encontrado*"
      message={`Não há resultado para “${query}” aqui. Confira a grafia ou busque só uma parte.`}
    />
  );
}

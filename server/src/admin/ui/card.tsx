import type { ComponentChildren } from 'preact';

interface CardProps {
  title?: string;
  description?: string;
  /** Shown beside the title. */
  action?: ComponentChildren;
  children?: ComponentChildren;
}

export function Card({ title, description, action, children }: CardProps) {
  return (
    <section class="card">
      {title && (
        <div class="card-header">
          <div>
            <h2>{title}</h2>
            {description && <p class="muted">{description}</p>}
          </div>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}

/** Labelled values, side by side. */
export function Facts({ items }: { items: [label: string, value: ComponentChildren][] }) {
  return (
    <dl class="facts">
      {items.map(([label, value]) => (
        <div>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

import type { ComponentChildren } from 'preact';
import { Icon, type IconName } from './icon.js';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'warning-circle',
};

export function Badge({ tone, children }: { tone: Tone; children: ComponentChildren }) {
  return <span class={`badge tone-${tone}`}>{children}</span>;
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }) {
  return (
    <span class={`icon-tile tone-${tone}`}>
      <Icon name={name} />
    </span>
  );
}

interface NoticeProps {
  tone: Tone;
  title?: string;
  /** Makes a screen reader announce it. */
  role?: 'alert' | 'status';
  children?: ComponentChildren;
}

export function Notice({ tone, title, role, children }: NoticeProps) {
  return (
    <div class={`notice tone-${tone}`} role={role}>
      <Icon name={TONE_ICONS[tone]} isFilled />
      <div class="notice-body">
        {title && <strong>{title}</strong>}
        {children}
      </div>
    </div>
  );
}

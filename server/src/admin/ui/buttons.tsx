import type { ComponentChildren } from 'preact';
import { Icon, type IconName } from './icon.js';

interface ButtonLook {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: IconName;
  isSmall?: boolean;
  /** For a screen reader, where the same label repeats in each row. */
  accessibleName?: string;
  children: ComponentChildren;
}

function getLookProps({
  variant = 'secondary',
  isSmall,
  accessibleName,
  icon,
  children,
}: ButtonLook) {
  return {
    class: `button button-${variant}${isSmall ? ' button-small' : ''}`,
    'aria-label': accessibleName,
    children: [icon && <Icon name={icon} />, <span>{children}</span>],
  };
}

interface ButtonProps extends ButtonLook {
  name?: string;
  value?: string;
  /** Replaces the label while the server works. */
  busyLabel?: string;
}

export function Button({ name, value, busyLabel, ...look }: ButtonProps) {
  return <button name={name} value={value} data-busy-label={busyLabel} {...getLookProps(look)} />;
}

export function LinkButton({
  href,
  opensNewTab,
  ...look
}: ButtonLook & { href: string; opensNewTab?: boolean }) {
  return <a href={href} target={opensNewTab ? '_blank' : undefined} {...getLookProps(look)} />;
}

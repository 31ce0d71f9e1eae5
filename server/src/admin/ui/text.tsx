/** A title in which *asterisks* mark the word in italics. Pass only our own text. */
export function Emphasized({ text }: { text: string }) {
  return <>{text.split('*').map((part, index) => (index % 2 === 1 ? <em>{part}</em> : part))}</>;
}

export function Muted({ children }: { children: string | number }) {
  return <span class="muted">{children}</span>;
}

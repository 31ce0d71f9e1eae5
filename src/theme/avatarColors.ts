/** The pairs that a professional's initials are drawn in. */
export const avatarColors = [
  { background: '#FCEBE6', text: '#A2452B' },
  { background: '#E6F0FF', text: '#0A4DA1' },
  { background: '#E6F6EF', text: '#0F6B4D' },
  { background: '#F3EAF7', text: '#6F3F85' },
  { background: '#FFF3DC', text: '#7A540E' },
] as const;

export const profile = {
  citySearch: {
    label: 'Buscar cidade',
    capitals: 'Capitais',
    empty: 'Nenhuma cidade do Brasil com esse nome. Confira a grafia ou tente uma cidade vizinha.',
  },
  errors: {
    unknown_city: 'Não encontramos essa cidade. Escolha uma da lista.',
  },
} as const;

interface State {
  /** The two-letter abbreviation (unidade federativa). */
  uf: string;
  capital: string;
}

/** Brazil's states by GeoNames `admin1` code. */
export const STATES: Record<string, State> = {
  '01': { uf: 'AC', capital: 'Rio Branco' },
  '02': { uf: 'AL', capital: 'Maceió' },
  '03': { uf: 'AP', capital: 'Macapá' },
  '04': { uf: 'AM', capital: 'Manaus' },
  '05': { uf: 'BA', capital: 'Salvador' },
  '06': { uf: 'CE', capital: 'Fortaleza' },
  '07': { uf: 'DF', capital: 'Brasília' },
  '08': { uf: 'ES', capital: 'Vitória' },
  '11': { uf: 'MS', capital: 'Campo Grande' },
  '13': { uf: 'MA', capital: 'São Luís' },
  '14': { uf: 'MT', capital: 'Cuiabá' },
  '15': { uf: 'MG', capital: 'Belo Horizonte' },
  '16': { uf: 'PA', capital: 'Belém' },
  '17': { uf: 'PB', capital: 'João Pessoa' },
  '18': { uf: 'PR', capital: 'Curitiba' },
  '20': { uf: 'PI', capital: 'Teresina' },
  '21': { uf: 'RJ', capital: 'Rio de Janeiro' },
  '22': { uf: 'RN', capital: 'Natal' },
  '23': { uf: 'RS', capital: 'Porto Alegre' },
  '24': { uf: 'RO', capital: 'Porto Velho' },
  '25': { uf: 'RR', capital: 'Boa Vista' },
  '26': { uf: 'SC', capital: 'Florianópolis' },
  '27': { uf: 'SP', capital: 'São Paulo' },
  '28': { uf: 'SE', capital: 'Aracaju' },
  '29': { uf: 'GO', capital: 'Goiânia' },
  '30': { uf: 'PE', capital: 'Recife' },
  '31': { uf: 'TO', capital: 'Palmas' },
};

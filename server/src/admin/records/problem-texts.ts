import type { ImportProblem, ProblemCode } from '../../csv/import-problems.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { formatList, formatNumber, formatPrice } from '../ui/format.js';
import { getFieldLabel } from './list-texts.js';

type ProblemParameters = NonNullable<ImportProblem['parameters']>;

type ProblemText = string | ((parameters: ProblemParameters, listName: ListName) => string);

const toPrice = (cents: unknown) => formatPrice(Number(cents));
const toNumber = (count: unknown) => formatNumber(Number(count));

const KEY_IN_USE_TEXTS: Record<ListName, string> = {
  products: 'Outro produto já tem este código. Ele pode estar entre os retirados.',
  offers: 'Este produto já tem uma oferta nesta loja. Edite a que existe.',
  stores: 'Outra loja já tem este nome. Ela pode estar entre as retiradas.',
  professionals: 'Outro profissional já tem este celular. Ele pode estar entre os retirados.',
};

const KEY_CHANGED_TEXT =
  'Troque também nas suas planilhas, ou a próxima importação cria um cadastro repetido.';

/** A spreadsheet's cell and a form's field share each text. */
const PROBLEM_TEXTS: Record<ProblemCode, ProblemText> = {
  file_too_large: ({ maxMegabytes }) =>
    `O arquivo passa de ${maxMegabytes} MB. Divida-o em partes menores.`,
  workbook_too_large:
    'A planilha é pesada demais. Salve só a aba que interessa, ou divida-a em partes menores.',
  too_many_rows: ({ maxRowCount }) =>
    `A planilha passa de ${toNumber(maxRowCount)} linhas. Divida-a em partes menores.`,
  unreadable_workbook:
    'Não foi possível abrir o arquivo. Salve-o de novo como Excel (.xlsx) ou CSV, sem senha.',
  unknown_sheet: 'A planilha não tem uma aba com esse nome.',
  no_header: ({ columns }, listName) => {
    const labels = (columns as string[]).map((column) => getFieldLabel(listName, column));
    return `Não encontramos a linha de títulos. A planilha precisa das colunas ${formatList(labels)}.`;
  },
  no_rows: 'A planilha só tem os títulos. Preencha pelo menos uma linha abaixo deles.',
  missing_column: 'Falta esta coluna na linha de títulos.',
  repeated_column: 'Esta coluna aparece duas vezes. Deixe só uma.',
  unclosed_quote: 'Há aspas que abrem e não fecham. Corrija a célula, ou salve como Excel (.xlsx).',
  surplus_cell:
    'Há um valor depois da última coluna. Apague-o, dê um título à coluna ou salve como Excel (.xlsx).',
  repeated_record: ({ earlierLine }) =>
    `A linha ${earlierLine} traz o mesmo cadastro com outros dados. Deixe só uma das duas.`,
  key_in_use: (_parameters, listName) => KEY_IN_USE_TEXTS[listName],
  key_changed: (_parameters, listName) =>
    listName === 'professionals'
      ? `Quem entrar no app com este celular passa a ver a agenda e os pacientes deste perfil. ${KEY_CHANGED_TEXT}`
      : `É por este dado que as planilhas reconhecem o cadastro. ${KEY_CHANGED_TEXT}`,

  required: 'Não pode ficar em branco.',
  too_long: ({ maxLength }) => `Use no máximo ${toNumber(maxLength)} caracteres.`,
  formula_error: 'A fórmula desta célula deu erro. Corrija-a ou digite o valor.',
  control_character: 'O texto tem caracteres invisíveis. Apague e digite de novo.',
  broken_encoding:
    'Os acentos chegaram estragados. Corrija o texto e, se for uma planilha, salve como Excel (.xlsx).',
  invalid_integer: ({ min, max }) => `Use um número inteiro de ${min} a ${max}.`,
  unknown_value: 'O Viço não conhece esta opção.',

  scientific_notation:
    'A planilha arredondou este código. Formate a coluna como texto e digite-o de novo.',
  invalid_url: 'Use o link inteiro, começando com https:// e sem espaços.',
  url_credentials: 'O link não pode ter usuário nem senha.',
  tracking_parameter:
    'O link tem um código de rastreamento (utm, gclid, fbclid ou srsltid). Em geral basta apagar do “?” em diante.',
  invalid_host: 'Use só o endereço do site, como loja.com.br, sem nada depois da barra.',
  host_in_use: ({ store, host }) =>
    `${store} tem ofertas com links de ${host}. Retire a loja do app, troque o site e envie as ofertas com os links novos.`,
  wrong_host: ({ store, host }) => `O link precisa ser do site de ${store}: ${host}.`,
  invalid_price: 'Use só o valor em reais, como 128,90.',
  ambiguous_price:
    'Não dá para saber se são milhares ou centavos. Escreva com os centavos, como 1.128,00.',
  price_out_of_range: ({ maxPriceCents }) =>
    `Use um valor acima de zero e de até ${toPrice(maxPriceCents)}.`,
  invalid_date: 'Confira a data. Use dia, mês e ano, como 31/12/2026.',
  future_date: 'Esta data ainda não chegou. O dia vem antes do mês.',
  medicine: ({ name }) => `“${name}” indica um medicamento, e o catálogo só aceita cosméticos.`,
  inverted_tone_range: ({ minTone, maxTone }) =>
    `O tom mínimo (${minTone}) é maior que o máximo (${maxTone}).`,
  unknown_sku: ({ similarSku }) =>
    similarSku
      ? `Nenhum produto tem este código, mas existe o ${similarSku}. Confira os zeros do começo, que as planilhas costumam apagar.`
      : 'Nenhum produto tem este código. Cadastre o produto antes da oferta.',
  unknown_store: 'Nenhuma loja tem este nome. Cadastre a loja antes da oferta.',
  store_retired: 'Esta loja foi retirada. Devolva-a ao app antes.',
  store_restored: 'Esta loja estava retirada e volta ao app, ainda sem as ofertas.',
  check_date_kept:
    'O preço mudou, mas a data é a antiga. O app vai avisar que ele pode estar desatualizado.',
  sku_leading_zeros: ({ similarSku }) =>
    `Já existe o código ${similarSku}, que só muda nos zeros do começo. Confirme apenas se for outro produto.`,
  price_jump: ({ lastPriceCents }) =>
    `Está muito longe do último preço nesta loja, ${toPrice(lastPriceCents)}.`,
  price_outlier: ({ lowestPriceCents }) =>
    `Está muito longe do preço das outras lojas, a partir de ${toPrice(lowestPriceCents)}.`,
  no_full_ingredient_list:
    'Não parece a lista completa do rótulo, então o produto não será indicado a quem evita algum ingrediente. Se o rótulo só tem isso, responda Sim em “Lista completa”.',
  unreadable_size: 'Sem ml ou g, o app não mostra o preço por medida.',
  stays_retired: 'Este cadastro está retirado e continua fora do app.',

  invalid_phone: 'Confira o celular. Ele tem DDD e nove dígitos, como (81) 99123-4567.',
  unknown_city: 'Não encontramos esta cidade. Escreva o nome e o estado, como Recife, PE.',
  invalid_degrees: 'Use um único número em graus, como -8,0539.',
  far_from_city: ({ city, degrees }) =>
    `Fica longe de ${city}, onde o valor é perto de ${String(degrees).replace('.', ',')}. Confira o sinal de menos.`,
  invalid_registration: 'Use o CRM com o estado, como CRM-PE 12345.',
  invalid_rqe: 'Use só o número, como 12345.',
  unknown_time_zone:
    'Use um nome como America/Recife, ou deixe em branco para usar o fuso da cidade.',
  invalid_practice_phone: 'Use um único número, com DDD, como (81) 3222-1234.',
  invalid_list: ({ maxCount, maxLength }) =>
    `Use até ${maxCount} itens de até ${maxLength} caracteres, separados por vírgula.`,
  own_edit_kept:
    'O profissional editou isto no app, e a versão dele continua valendo. Para trocar, edite o cadastro aqui no painel.',
  street_address_kept: 'A cidade muda, mas o endereço continua o mesmo.',
  time_zone_changed:
    'O fuso horário muda, e com ele a hora em que os horários já abertos aparecem na agenda.',
  specialty_without_rqe:
    'Sem o RQE, a especialidade não pode ser anunciada. O perfil aparece como clínica geral.',
};

export function describeProblem(
  listName: ListName,
  { code, parameters = {} }: ImportProblem,
): string {
  const text = PROBLEM_TEXTS[code];
  return typeof text === 'string' ? text : text(parameters, listName);
}

/** A cell past the header has a number in place of a column name. */
export function describeColumn(listName: ListName, column: string): string {
  return /^\d+$/.test(column) ? `Coluna ${column}` : getFieldLabel(listName, column);
}

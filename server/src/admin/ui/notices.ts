import { formatCount } from './format.js';

/** What a page confirms after a redirect, by its `notice` and `count` parameters. */
const NOTICES = {
  signed_out: () => 'Você saiu do painel.',
  password_changed: () => 'Senha alterada. Os outros aparelhos foram desconectados.',
  created: () => 'Cadastro salvo.',
  saved: () => 'Alterações salvas.',
  imported: () => 'Planilha aplicada. As mudanças já estão no app.',
  image_saved: () => 'Foto salva. Ela já aparece no app.',
  image_removed: () => 'Foto removida.',
  products_retired: () => 'Produto retirado do app. As rotinas que o usavam recebem outro.',
  products_restored: () => 'Produto de volta ao app, com as ofertas dele.',
  offers_retired: () => 'Oferta retirada do app.',
  offers_restored: () => 'Oferta de volta ao app.',
  stores_retired: (count: number) => `Loja retirada do app${describeOffers(count)}.`,
  stores_restored: (count: number) => `Loja de volta ao app${describeOffers(count)}.`,
  professionals_retired: (count: number) =>
    `Perfil retirado do app.${count > 0 ? ` ${formatCount(count, 'consulta foi cancelada', 'consultas foram canceladas')}.` : ''}`,
  professionals_restored: () =>
    'Perfil de volta ao app. Falta o profissional abrir novos horários.',
  review_removed: () => 'Avaliação removida. A nota do profissional foi recalculada.',
  review_already_removed: () => 'Esta avaliação já tinha sido removida.',
  birth_date_corrected: () =>
    'Data de nascimento corrigida. As regras de idade já foram aplicadas.',
  account_deleted: () => 'Conta excluída, com todos os dados dela.',
  guardian_removed: () => 'Responsável removido. O app vai pedir que o adolescente indique outro.',
  code_revoked: () => 'Código cancelado. Ele não funciona mais.',
  staff_disabled: () => 'Acesso desativado.',
  staff_enabled: () => 'Acesso reativado.',
};

export type NoticeName = keyof typeof NOTICES;

function describeOffers(count: number): string {
  return count > 0 ? `, com ${formatCount(count, 'oferta')}` : '';
}

export function findNoticeText({ notice = '', count }: Record<string, string>): string | undefined {
  return Object.hasOwn(NOTICES, notice)
    ? NOTICES[notice as NoticeName](Number(count ?? 0))
    : undefined;
}

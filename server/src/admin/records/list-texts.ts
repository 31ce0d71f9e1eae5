import { RECORD_LISTS } from '../../operations/lists/lists.js';
import {
  getColumnTitle,
  type ListName,
  type ListView,
} from '../../operations/lists/record-list.js';
import type { IconName } from '../ui/icon.js';

interface ListTexts {
  icon: IconName;
  title: string;
  singular: string;
  plural: string;
  description: string;
  newTitle: string;
  searchLabel: string;
  views: Partial<Record<ListView, string>>;
  emptyTitle: string;
  emptyMessage: string;
  retiredLabel: string;
  retireTitle: string;
  retireEffects: string[];
}

export const LIST_TEXTS: Record<ListName, ListTexts> = {
  products: {
    icon: 'drop',
    title: 'Produtos',
    singular: 'produto',
    plural: 'produtos',
    description: 'O que o app mostra na busca e usa para montar as rotinas.',
    newTitle: 'Novo produto',
    searchLabel: 'Nome, marca ou código',
    views: {
      active: 'No app',
      no_ingredient_list: 'Sem lista completa',
      no_offer: 'Sem oferta',
      retired: 'Retirados',
    },
    emptyTitle: 'Nenhum produto *ainda*',
    emptyMessage:
      'Envie a planilha do catálogo. Você confere tudo antes de qualquer coisa ir para o app.',
    retiredLabel: 'Retirado',
    retireTitle: 'Retirar este *produto?*',
    retireEffects: [
      'Ele sai da busca e da loja do app, junto com as ofertas.',
      'As rotinas que o usam recebem outro produto.',
      'Você pode devolvê-lo ao app quando quiser, com as ofertas.',
    ],
  },
  offers: {
    icon: 'tag',
    title: 'Ofertas',
    singular: 'oferta',
    plural: 'ofertas',
    description: 'O preço e o link de cada produto em cada loja, dos mais antigos aos mais novos.',
    newTitle: 'Nova oferta',
    searchLabel: 'Produto, marca ou código',
    views: { active: 'No app', stale: 'Mais de 7 dias', retired: 'Retiradas' },
    emptyTitle: 'Nenhuma oferta *ainda*',
    emptyMessage:
      'Um produto só entra nas rotinas quando tem preço. Cadastre antes as lojas e os produtos.',
    retiredLabel: 'Retirada',
    retireTitle: 'Retirar esta *oferta?*',
    retireEffects: [
      'O preço e o link desta loja saem do app.',
      'Se for a única oferta do produto, ele sai das rotinas.',
      'Ela volta se você a devolver ao app, ou se uma planilha a trouxer de novo.',
    ],
  },
  stores: {
    icon: 'storefront',
    title: 'Lojas',
    singular: 'loja',
    plural: 'lojas',
    description: 'As lojas oficiais. O app só abre links que sejam do site de uma delas.',
    newTitle: 'Nova loja',
    searchLabel: 'Nome ou site',
    views: { active: 'No app', retired: 'Retiradas' },
    emptyTitle: 'Nenhuma loja *ainda*',
    emptyMessage: 'Comece por aqui: toda oferta pertence a uma loja. Bastam o nome e o site.',
    retiredLabel: 'Retirada',
    retireTitle: 'Retirar esta *loja?*',
    retireEffects: [
      'Todas as ofertas dela saem do app.',
      'Os produtos que só ela vende saem das rotinas.',
      'Você pode devolvê-la ao app quando quiser, com as ofertas.',
    ],
  },
  professionals: {
    icon: 'stethoscope',
    title: 'Profissionais',
    singular: 'profissional',
    plural: 'profissionais',
    description:
      'Quem atende pelo app. Cada um abre a própria agenda ao entrar com o celular cadastrado.',
    newTitle: 'Novo profissional',
    searchLabel: 'Nome, CRM ou cidade',
    views: { active: 'No app', retired: 'Retirados' },
    emptyTitle: 'Nenhum profissional *ainda*',
    emptyMessage:
      'Cadastre quem vai atender. Depois, cada um cria a conta no app com o mesmo celular.',
    retiredLabel: 'Retirado',
    retireTitle: 'Retirar este *perfil?*',
    retireEffects: [
      'O perfil sai da busca e do mapa.',
      'As consultas futuras são canceladas, e os pacientes recebem um SMS.',
      'Os horários livres são apagados.',
      'Você pode devolver o perfil com as avaliações, mas as consultas e os horários não voltam.',
    ],
  },
};

export const getFieldLabel = (listName: ListName, column: string) =>
  getColumnTitle(RECORD_LISTS[listName], column);

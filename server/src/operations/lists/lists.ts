import { offersList } from './offers.list.js';
import { productsList } from './products.list.js';
import { professionalsList } from './professionals.list.js';
import type { ListName, RecordList } from './record-list.js';
import { storesList } from './stores.list.js';

export const RECORD_LISTS: Record<ListName, RecordList> = {
  products: productsList,
  offers: offersList,
  stores: storesList,
  professionals: professionalsList,
};

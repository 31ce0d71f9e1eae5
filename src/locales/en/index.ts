import { analysis } from './analysis';
import { auth } from './auth';
import { common } from './common';
import { doctors } from './doctors';
import { home } from './home';
import { products } from './products';
import { profile } from './profile';
import { progress } from './progress';
import { routine } from './routine';
import { terms } from './terms';

export const en = {
  common,
  terms,
  auth,
  profile,
  analysis,
  home,
  routine,
  products,
  doctors,
  progress,
};

import { analysis } from './analysis';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { family } from './family';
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
  booking,
  progress,
  family,
};

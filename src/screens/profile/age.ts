import type { Account } from '@/api/account';

const ADULT_AGE = 18;

export function isAdult(account: Account): boolean {
  return account.age >= ADULT_AGE;
}

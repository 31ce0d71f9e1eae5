import { hashPassword } from '../../accounts/auth/password.js';
import { generateClinicCode } from '../../clinic-codes/clinic-code.js';

export const TEMPORARY_PASSWORD_LIFETIME_DAYS = 7;

/** Such as "k7mq-2xhd-9rtw-e4np": 79 bits, without look-alike characters, so that it can be dictated. */
export async function createTemporaryPassword() {
  const characters = (generateClinicCode() + generateClinicCode()).toLowerCase();
  const password = characters.replace(/.{4}(?!$)/g, '$&-');
  return { password, passwordHash: await hashPassword(password) };
}

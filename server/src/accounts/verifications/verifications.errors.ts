/** For `@FailsWith`, on a route that sends an SMS. */
export const SMS_SEND_ERRORS = {
  429: ['too_many_requests', 'too_many_sms'],
  502: ['sms_failed'],
  503: ['sms_budget_spent'],
};

/** For `@FailsWith` under status 400, on a route that checks an SMS code. */
export const SMS_CODE_ERROR_CODES = ['invalid_code', 'code_expired'];

/** For `@FailsWith`, on a route that counts wrong passwords or wrong clinic codes. */
export const ATTEMPT_LIMIT_ERRORS = { 429: ['too_many_requests', 'too_many_attempts'] };

import type { auth as source } from '../pt-BR/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  welcome: {
    appName: 'Viço',
    title: 'Get to know\nyour *skin.*',
    description: 'One photo, one routine that fits your budget. The photo is never kept.',
    disclaimer:
      'I understand that Viço is educational and does not replace a visit to a dermatologist.',
    disclaimerRequired: 'Tick the notice above to continue.',
    signUp: 'Create account',
    signIn: 'Sign in with phone',
    clinicCode: 'I have a clinic code',
    accountDeleted: 'Your account and your data were deleted.',
  },
  fields: {
    phone: 'Mobile number',
    phoneInvalid: 'Enter a mobile number, like (11) 91234-5678.',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{count}} characters.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{count}} characters.',
    passwordTooLong: 'Use at most {{count}} characters.',
    birthDate: 'Date of birth',
    dayFirstFormat: 'DD/MM/YYYY',
    monthFirstFormat: 'MM/DD/YYYY',
    birthDateInvalid: 'Enter a valid date, as {{format}}.',
    birthDateInFuture: 'That date is in the future. Check the year.',
    smsCode: '6-digit code',
    smsCodeIncomplete: 'Enter the 6 digits from the SMS.',
    consent: 'I accept the Terms of use and allow my data to be used as the Privacy notice says.',
    consentRequired: 'Tick this to create your account.',
    terms: 'Terms of use',
    privacy: 'Privacy notice',
  },
  signUp: {
    title: 'Create your *account*',
    description: 'We will confirm your number by SMS.',
    birthDateHint: 'Viço is for people aged {{age}} or over.',
    underageTitle: 'Not just *yet*',
    underageMessage:
      'Viço is for people aged {{age}} or over. We did not create an account or keep your details.',
    backToStart: 'Back to the start',
  },
  smsCode: {
    title: 'Check your *SMS*',
    description: 'Within 10 minutes, enter the code that we sent to {{phone}}.',
    submit: 'Confirm',
    resend: 'Resend code',
    resendIn: 'Resend in {{count}} s',
    resent: 'We sent a new SMS.',
    registeredHint: 'If this number already has an account, the SMS has a notice and no code.',
  },
  signIn: {
    title: 'Good to see *you*',
    description: 'Sign in with your number and password.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password',
  },
  reset: {
    title: 'Forgot your *password?*',
    description: "Enter your account's number and we will send a code by SMS.",
    sendCode: 'Send code',
    confirmTitle: 'Set a new *password*',
    codeDescription:
      'If {{phone}} has a Viço account, it gets a code by SMS that lasts 10 minutes.',
    resent: 'If this number has an account, a new SMS is on its way.',
    recoveryDescription:
      'There were many requests for {{phone}}. If it has an account, it got an SMS with a longer code in the last 24 hours.',
    recoveryCode: '12-digit code',
    recoveryCodeIncomplete: 'Enter the 12 digits from the SMS.',
    submit: 'Save and sign in',
  },
  changePassword: {
    title: 'Change *password*',
    description: 'You stay signed in here, and are signed out on other devices.',
    currentPassword: 'Current password',
    currentPasswordWrong: 'That is not your current password.',
    submit: 'Save new password',
    saved: 'Password changed.',
  },
  changePhone: {
    link: 'Change mobile number',
    newPhone: 'New mobile number',
    saved: 'Number confirmed. Use it to sign in.',
    verified: {
      title: 'Change your *number*',
      description: 'You now sign in with {{phone}}. We will confirm the new number by SMS.',
    },
    repeated: {
      title: 'Confirm your *phone*',
      description: 'We will send a code by SMS to check that {{phone}} is still yours.',
    },
    unverified: {
      title: 'Confirm your *number*',
      description:
        'This is the number that your clinic gave. Correct it if needed, and we will send a code by SMS.',
      noticeTitle: 'Confirm your number',
      notice: 'You will then get updates on your appointments by SMS.',
    },
    displaced: {
      title: 'Add your *number*',
      description:
        'Your clinic gave {{phone}}, but another account has confirmed that number. Your data is still only yours.',
      noticeTitle: 'Add your number',
      notice:
        'The number that your clinic gave belongs to another account. Without yours, you cannot reset your password.',
    },
  },
  guardian: {
    title: 'Who is your *guardian?*',
    description: {
      supervision:
        'From 13 to 15, a parent or guardian supervises you. They get a code by SMS to approve.',
      acknowledgement:
        'At 16 and 17, a parent or guardian needs to know that you use Viço. They supervise your account only if you invite them.',
    },
    name: "Guardian's name",
    nameRequired: "Enter your guardian's name.",
    phone: "Guardian's mobile number",
    confirmation: {
      supervision: 'My guardian knows that I want to use Viço and will supervise me.',
      acknowledgement: 'My guardian knows that I will use Viço and agrees.',
    },
    confirmationRequired: 'Talk to your guardian, then tick this to continue.',
    pendingTitle: 'Over to your *guardian*',
    pendingDescription:
      'Ask for the code that we sent by SMS. Skin analysis stays locked until you enter it.',
    noCodeDescription:
      'There is no valid code right now. Send one to your guardian to unlock skin analysis.',
    sendCode: 'Send code',
    correct: 'Edit',
    correctLabel: "Edit the guardian's details",
    clinicPhone:
      'The clinic registered you with {{phone}}. If that is your guardian’s number, give your own first.',
    dataRights: 'Export or delete data',
    signOut: 'Sign out',
  },
  changeGuardian: {
    other: {
      title: 'Change *guardian*',
      description:
        'We will text a code to the new person. If your current guardian has confirmed their phone, they get one too.',
    },
    same: {
      title: 'Send the SMS *again*',
      description: 'Your guardian gets a code and the steps to supervise your account.',
    },
    codesTitle: 'Enter both *codes*',
    codesDescription: 'Each person got one by SMS. They last 10 minutes.',
    codeTitle: 'Enter the *code*',
    codeDescription: 'Ask for the code that we sent by SMS. It lasts 10 minutes.',
    currentCode: 'Code from {{name}}, your current guardian',
    code: 'Code from {{name}}',
    saved: 'Guardian confirmed.',
  },
  clinicCode: {
    title: 'Your *clinic* code',
    description: 'Enter the code that you were given to bring in the analysis from your clinic.',
    label: '8-character code',
    hint: 'It lasts 30 days and works once.',
    incomplete: 'Enter all 8 letters and digits of the code.',
    phoneDescription: 'To continue without waiting, enter the number that you gave the clinic.',
    redeem: 'Bring in my analysis',
    passwordTitle: 'Set your *password*',
    passwordDescription:
      'Your analysis is ready. Next time, sign in with the number ending in {{phoneSuffix}} and this password.',
    analysisConsent:
      "I allow Viço to keep the clinic's analysis, which is sensitive data, and to analyse photos that I send. I can withdraw this in Profile.",
    analysisConsentRequired: 'Tick this to bring in your analysis.',
    submit: 'Create account',
  },
  errors: {
    under_minimum_age: 'Viço is for people aged 13 or over.',
    invalid_credentials: 'Wrong number or password.',
    invalid_code: 'Wrong code. Check the most recent SMS.',
    code_expired: 'That code no longer works. Ask for a new one.',
    sms_failed: 'We could not send the SMS. Try again.',
    sms_budget_spent: 'We have reached our SMS limit for today. Try again in {{wait}}.',
    phone_country_not_supported: "We do not send SMS to that number's country yet.",
    phone_unchanged: "That is already your account's number.",
    phone_owns_listing:
      'Your professional profile is tied to this number. Contact the Viço team to change it.',
    too_many_sms: 'There were too many SMS requests. Try again in {{wait}}.',
    too_many_attempts: 'Too many wrong tries. Try again in {{wait}}.',
    birth_date_required: 'To protect your account, also confirm your date of birth.',
    wrong_birth_date:
      'That date of birth does not match. If you never had an account with this phone, go back and create one, or contact us.',
    guardian_phone_not_distinct: "Your guardian's number must be different from yours.",
    guardian_not_pending: 'The guardian step is already complete.',
    invalid_clinic_code:
      'That code is unknown, expired or already used. Check with your clinic or, if you have set a password, sign in with your number.',
    clinic_code_account_exists:
      "That code's number already has an account. Sign in with it and use the code in Profile. If the account is not yours, create yours first.",
    clinic_code_phone_mismatch: 'That code is for another number. Check it with your clinic.',
  },
};

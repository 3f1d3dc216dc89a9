export const auth = {
  headline: 'Make\u00a0it. Share\u00a0it. Sell\u00a0it.',
  tagline: 'Find the people who love what you love.',
  emailLabel: 'Email address',
  invalidEmail: 'Enter an email address, like name@example.com.',
  requestCode: 'Email me a sign-in code',
  consent:
    'By continuing you confirm that you are 16 or older and accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',

  signIn: 'Sign in',
  codeTitle: 'Check your email',
  codeSentTo: 'Enter the six-digit code we sent to',
  codeLabel: 'Six-digit code',
  codeHint: 'Nothing yet? Have a look in your spam folder.',
  resendCode: 'Send a new code',
  resendCountdown: 'Send a new code in {{seconds}}s',
  codeResent: 'A new code is on its way.',
  codeOffline: 'You’re offline. Connect to use your code.',
  offline: 'You’re offline. Connect to sign in.',
} as const;

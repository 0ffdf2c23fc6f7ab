export const auth = {
  tagline: 'A clinician at every bedside',
  welcome: 'Welcome back',
  email: 'Work email',
  emailPlaceholder: 'you@organization.org',
  emailInvalid: 'Enter your work email address',
  password: 'Password',
  passwordRequired: 'Enter your password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  accountHelp: 'Trouble signing in? Ask your administrator.',
  emergency: 'In an emergency, call 911.',
};

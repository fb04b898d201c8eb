import type { auth as portuguese } from '../pt-BR/auth';

export const auth: typeof portuguese = {
  welcome: {
    title: 'Your night starts here',
    message:
      "See what's on nearby, get a table or your name on the list, and earn points with every visit.",
    lookAround: 'Look around first',
  },
  email: {
    title: "What's your e-mail?",
    message: "We'll send a 6-digit code. No password to remember.",
    label: 'E-mail',
    placeholder: 'you@example.com',
    send: 'Send code',
  },
  code: {
    title: 'Enter the code',
    message: "We sent it to {{email}}. If it doesn't arrive, look in your spam.",
    label: '6-digit code',
    confirm: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent a new code.',
  },
  name: {
    title: 'What should we call you?',
    message: 'Venues see this name on your reservations.',
    label: 'Your name',
    accept: 'I am 18 or older and accept the terms of use and the privacy notice.',
    mustAccept: 'Tick this to continue.',
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    finish: "Let's go",
    otherAccount: 'Use another e-mail',
  },
};

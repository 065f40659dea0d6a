import { Refusal } from '@/lib/refusal';

const askWhoeverRunsIt = 'Tell whoever runs Footlines for your band.';

const messages = {
  wrongCredentials: 'Wrong band username or password. Check both and try again.',
  unreachable: 'The sign-in service cannot be reached. Check your connection and try again.',
  nameTaken: 'That band username is already taken. Choose another, or sign in if it is yours.',
  weakPassword: 'That password is too easy to guess. Choose a longer, more varied one.',
  tooManyTries: 'Too many tries. Wait a few minutes, then try again.',
  paused: `The server is paused. ${askWhoeverRunsIt}`,
  signUpsClosed: `The server is not taking new accounts. ${askWhoeverRunsIt}`,
  confirmsEmail: `The server is set up wrongly: “Confirm email” must be off. ${askWhoeverRunsIt}`,
  wrongSetUp: `The server is set up wrongly and turned the app away. ${askWhoeverRunsIt}`,
} as const;

export type AccountProblem = keyof typeof messages;

export function accountRefusal(problem: AccountProblem): Refusal {
  return new Refusal(messages[problem]);
}

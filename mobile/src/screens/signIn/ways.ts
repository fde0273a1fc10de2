export type Way = 'password' | 'signUp' | 'link';

export interface WayProps {
  /** What has been typed so far, which carries over to each way of signing in. */
  email: string;
  onWay: (way: Way, email: string) => void;
}

export const EMAIL_INPUT = {
  label: 'Email',
  look: 'brand',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

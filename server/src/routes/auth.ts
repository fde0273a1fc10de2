import {
  linkRequest,
  linkSentReply,
  linkTokenRequest,
  logInRequest,
  passwordRequest,
  passwordStateReply,
  refreshRequest,
  sessionReply,
  signUpRequest,
} from '@family-calendar/shared/protocol';
import * as z from 'zod';
import { mailLink, signInByLink } from '../services/accounts/magicLinks';
import { logIn, passwordStateOf, setPassword, signUp } from '../services/accounts/passwords';
import { endSession, refreshSession } from '../services/accounts/sessions';
import type { ServerContext } from '../services/context';
import { endpoint, type Endpoint } from './endpoint';

export function authEndpoints(context: ServerContext): Endpoint[] {
  return [
    endpoint({
      method: 'post',
      path: '/auth/signup',
      summary: 'Create an account and sign in',
      access: 'anyone',
      rateLimits: ['signUp'],
      body: signUpRequest,
      reply: sessionReply,
      status: 201,
      handle: ({ body }) => signUp(context, body),
    }),
    endpoint({
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in with a password',
      access: 'anyone',
      rateLimits: ['signIn'],
      body: logInRequest,
      reply: sessionReply,
      handle: ({ body }) => logIn(context, body),
    }),
    endpoint({
      method: 'post',
      path: '/auth/magic',
      summary: 'Mail a sign-in link to an address, or sign in with the token of such a link',
      access: 'anyone',
      rateLimits: ['links'],
      body: z.union([linkRequest, linkTokenRequest]),
      reply: z.union([linkSentReply, sessionReply]),
      handle: async ({ body }) =>
        'email' in body ? mailLink(context, body.email) : signInByLink(context, body),
    }),
    endpoint({
      method: 'post',
      path: '/auth/refresh',
      summary: 'Exchange a refresh token for a new pair of tokens',
      access: 'anyone',
      body: refreshRequest,
      reply: sessionReply,
      handle: ({ body }) => refreshSession(context, body.refreshToken),
    }),
    endpoint({
      method: 'post',
      path: '/auth/logout',
      summary: 'End a session',
      access: 'anyone',
      body: refreshRequest,
      handle: ({ body }) => endSession(context, body.refreshToken),
    }),
    endpoint({
      method: 'get',
      path: '/auth/password',
      summary: 'Whether the account has a password, and whether changing it needs the current one',
      access: 'user',
      reply: passwordStateReply,
      handle: ({ caller }) => passwordStateOf(context, caller),
    }),
    endpoint({
      method: 'post',
      path: '/auth/password',
      summary: 'Set a new password and end the other sessions',
      access: 'user',
      rateLimits: ['password'],
      body: passwordRequest,
      handle: ({ caller, body }) => setPassword(context, caller, body),
    }),
  ];
}

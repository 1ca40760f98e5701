// Who may call a route. One that says nothing needs an account's token.
import type { FastifyRequest } from 'fastify';
import type { Context, Feature } from '../context';
import { sameSecret } from '../features/auth/secrets';
import { accountOfToken } from '../features/auth/sessions';
import { Refusal } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'supplier' | 'account';
  }
  interface FastifyRequest {
    /** The signed-in account, on a route whose access is `account`. */
    accountId: string;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const SUPPLIER = { access: 'supplier' } as const;

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const checkAccess: Feature = (app, context) => {
  app.decorateRequest('accountId', '');
  // Before the body is read, so that a stranger's upload costs nothing.
  app.addHook('onRequest', async (request) => {
    const { access = 'account' } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    if (access === 'supplier') checkSupplier(context, bearerOf(request));
    else request.accountId = await accountOfToken(context, bearerOf(request));
  });
};

function checkSupplier({ config: { supplierToken } }: Context, token: string): void {
  if (supplierToken && sameSecret(token, supplierToken)) return;
  throw new Refusal(401, 'unauthorized', "Send the server's SUPPLIER_TOKEN as the bearer token.");
}

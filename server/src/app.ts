import cors from 'cors';
import express, { type Express } from 'express';
import { compressReplies } from './middleware/compressReplies';
import { errorHandler, refuseUnknownPath } from './middleware/errorHandler';
import { securityHeaders } from './middleware/securityHeaders';
import { aiEndpoints } from './routes/ai';
import { authEndpoints } from './routes/auth';
import { billingEndpoints } from './routes/billing';
import { browserApp } from './routes/browserApp';
import type { Endpoint } from './routes/endpoint';
import { healthEndpoint } from './routes/health';
import { holidayEndpoints } from './routes/holidays';
import { householdEndpoints } from './routes/households';
import { accountEndpoints } from './routes/account';
import { mountEndpoint } from './routes/mount';
import { withOpenApi } from './routes/openApi';
import { syncEndpoints } from './routes/sync';
import type { ServerContext } from './services/context';

function allEndpoints(context: ServerContext): Endpoint[] {
  return withOpenApi([
    healthEndpoint,
    // Express tries routes in order, and these are called the most.
    ...syncEndpoints(context),
    ...authEndpoints(context),
    ...accountEndpoints(context),
    ...householdEndpoints(context),
    ...billingEndpoints(context),
    ...aiEndpoints(context),
    ...holidayEndpoints,
  ]);
}

export function createApp(context: ServerContext): Express {
  const { TRUST_PROXY, ALLOWED_ORIGINS, WEB_DIR } = context.settings;
  const app = express();
  app.set('trust proxy', TRUST_PROXY);
  // No API reply is cached, so hashing each one would be wasted.
  app.set('etag', false);
  app.use(securityHeaders(context.publicUrl));
  if (ALLOWED_ORIGINS) app.use(cors({ origin: ALLOWED_ORIGINS }));
  app.use(compressReplies);
  for (const endpoint of allEndpoints(context)) mountEndpoint(app, context, endpoint);
  app.use(browserApp(WEB_DIR));
  app.use(refuseUnknownPath);
  app.use(errorHandler(context.logger));
  return app;
}

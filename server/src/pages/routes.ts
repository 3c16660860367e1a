/** What a browser opens. Only these replies carry security headers: the API's stay small for 2G. */
import { extname } from 'node:path';
import { isLanguage, LANGUAGES, type Language } from '@catch/domain/languages';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { Type } from 'typebox';
import type { Api } from '../http/api';
import type { ServerSettings } from '../services';
import { renderJoinPage } from './join-page';

const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // A user can name another server on the Welcome screen.
      connectSrc: ['*'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

export async function registerPages(pages: Api, settings: ServerSettings): Promise<void> {
  await pages.register(helmet, SECURITY_HEADERS);
  registerJoinPage(pages, settings.publicUrl);
  if (settings.appDirectory) await registerBrowserApp(pages, settings.appDirectory);
}

function registerJoinPage(pages: Api, publicUrl: string): void {
  pages.get(
    '/join',
    {
      config: { access: 'public' },
      schema: {
        hide: true,
        querystring: Type.Object({
          code: Type.Optional(Type.String()),
          kind: Type.Optional(Type.String()),
          lang: Type.Optional(Type.String()),
        }),
      },
    },
    (request, reply) => {
      const { code = '', kind, lang = '' } = request.query;
      const language = isLanguage(lang) ? lang : negotiateLanguage(request);
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(
          renderJoinPage({ code, kind: kind === 'mail' ? 'mail' : 'card', language, publicUrl }),
        );
    },
  );
}

function negotiateLanguage(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) ?? 'en') as Language;
}

async function registerBrowserApp(pages: Api, appDirectory: string): Promise<void> {
  await pages.register(fastifyStatic, { root: appDirectory, serve: false, preCompressed: true });

  for (const path of ['/', '/app']) {
    pages.get(path, { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
      reply.redirect('/app/'),
    );
  }

  pages.get(
    '/app/*',
    {
      config: { access: 'public' },
      schema: { hide: true, params: Type.Object({ '*': Type.String() }) },
    },
    (request, reply) => {
      const path = request.params['*'];
      const isScreenPath = extname(path) === '';
      if (isScreenPath) return reply.sendFile('index.html');
      // Vite puts a hash of the content in the name of every file under assets/.
      const isImmutable = path.startsWith('assets/');
      return reply.sendFile(path, isImmutable ? { immutable: true, maxAge: '365d' } : {});
    },
  );
}

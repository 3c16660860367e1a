import {
  FormImport,
  FormImportQuery,
  SiteImport,
  SiteImportQuery,
  SpeciesImport,
  SpeciesImportQuery,
  UPLOAD_SCHEMA,
} from '@catch/domain/api/imports';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@catch/domain/imports/limits';
import { createNote } from '@catch/domain/imports/notes';
import type { FastifyError, FastifyRequest } from 'fastify';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import { acceptFileBodies } from '../http/request-bodies';
import { readOrganisation } from '../members/organisations';
import type { ServerServices } from '../services';
import { listSpecies } from '../species/species-store';
import { loadTaxonomy } from '../species/taxonomy-store';
import { importForm } from './import-form';
import { createImportRunner, createRefusal } from './import-runner';
import { matchSpecies } from './lists/match-species';

export function registerImportRoutes(api: Api, services: ServerServices): void {
  void api.register(async (scope) => {
    acceptFileBodies(scope);
    scope.setErrorHandler((error: FastifyError) => {
      if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
      throw createRefusal(createNote('file_too_large', { max: MAX_IMPORT_MEGABYTES }));
    });
    registerFileRoutes(scope, services);
  });
}

function registerFileRoutes(api: Api, { database: { queries } }: ServerServices): void {
  const runImport = createImportRunner();

  api.post(
    '/config/import',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        ...UPLOAD_SCHEMA,
        summary: 'Reads an XLSForm as the fields of a draft form',
        querystring: FormImportQuery,
        response: { 200: FormImport },
      },
    },
    (request) => {
      const { orgId } = getCallerMember(request);
      return importForm(queries, runImport, {
        orgId,
        bytes: getFileBytes(request),
        query: request.query,
      });
    },
  );

  api.post(
    '/sites/import',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        ...UPLOAD_SCHEMA,
        summary: 'Reads landing sites from a CSV or a workbook',
        querystring: SiteImportQuery,
        response: { 200: SiteImport },
      },
    },
    (request) => runImport({ kind: 'sites', bytes: getFileBytes(request), query: request.query }),
  );

  api.post(
    '/species/import',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        ...UPLOAD_SCHEMA,
        summary: 'Reads species from a CSV or a workbook, and matches them to the taxonomy',
        querystring: SpeciesImportQuery,
        response: { 200: SpeciesImport },
      },
    },
    async (request) => {
      const { orgId } = getCallerMember(request);
      const { languages } = await readOrganisation(queries, orgId);
      const { candidates, notes, layout } = await runImport({
        kind: 'species',
        bytes: getFileBytes(request),
        query: request.query,
        defaultLanguage: languages.find((language) => language !== 'en') ?? 'en',
      });
      const listedSpecies = await listSpecies(queries, orgId);
      const matches = await matchSpecies(candidates, await loadTaxonomy(queries), listedSpecies);
      return { rows: matches.rows, notes: [...notes, ...matches.notes], layout };
    },
  );
}

function getFileBytes({ body }: FastifyRequest): Uint8Array {
  return body instanceof Uint8Array ? body : new Uint8Array();
}

import {
  DownloadLink,
  DownloadQuery,
  ExportOptions,
  ExportParams,
  ExportRequest,
} from '@catch/domain/api/exports';
import { Type } from 'typebox';
import { getCallerMember, getCallerOrganisation } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { signDownloadLink, verifyDownloadToken } from './download-links';
import { createExporter, EXPORT_FORMATS } from './exporter';
import { registerWarehouseRoutes } from './warehouse-routes';

const FILE_RESPONSE = {
  description: 'The file, streamed. A failure part-way resets the connection.',
  content: Object.fromEntries(
    Object.values(EXPORT_FORMATS).map(({ contentType }) => [
      contentType,
      { schema: Type.String() },
    ]),
  ),
};

export function registerExportRoutes(api: Api, services: ServerServices): void {
  const { checkExport, sendExport } = createExporter(services);
  registerWarehouseRoutes(api, services);

  api.get(
    '/exports/:name',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Exports records as CSV, GeoJSON or a workbook',
        description: 'Both dates are local and included. Without them it holds everything.',
        params: ExportParams,
        querystring: ExportOptions,
        response: { 200: FILE_RESPONSE },
      },
    },
    (request, reply) =>
      sendExport(reply, getCallerOrganisation(request), { ...request.query, ...request.params }),
  );

  api.post(
    '/downloads',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Signs a short-lived address for one export',
        body: ExportRequest,
        response: { 201: DownloadLink },
      },
    },
    async (request, reply) => {
      const admin = getCallerMember(request);
      await checkExport(reply, admin, request.body);
      return reply.status(201).send(await signDownloadLink(services, admin, request.body));
    },
  );

  api.get(
    '/downloads',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Serves the export that a signed address names',
        querystring: DownloadQuery,
        response: { 200: FILE_RESPONSE },
      },
    },
    async ({ query }, reply) => {
      const { organisation, request } = await verifyDownloadToken(services, query.token);
      await sendExport(reply, organisation, request);
    },
  );
}

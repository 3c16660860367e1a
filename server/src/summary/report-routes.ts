import { IdParams } from '@catch/domain/api/common';
import {
  CreatedReportShare,
  Report,
  ReportFilters,
  ReportShare,
  ReportShareRequest,
  SharedReportRequest,
} from '@catch/domain/api/reports';
import { Type } from 'typebox';
import { getCallerOrganisation } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { assertDateOrder } from './date-range';
import { readReport } from './report';
import { createShare, listShares, readSharedReport, revokeShare } from './shares';

export function registerReportRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;

  api.get(
    '/reports',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Returns current catch, effort, rates, prices, species and lengths',
        querystring: ReportFilters,
        response: { 200: Report },
      },
    },
    (request) => {
      assertDateOrder(request.query);
      return readReport(services, getCallerOrganisation(request).orgId, request.query);
    },
  );

  api.get(
    '/report-shares',
    {
      config: { access: 'admin' },
      schema: { summary: 'Lists the links to reports', response: { 200: Type.Array(ReportShare) } },
    },
    (request) => listShares(queries, getCallerOrganisation(request).orgId),
  );

  api.post(
    '/report-shares',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Creates a link to a report as it is now',
        body: ReportShareRequest,
        response: { 201: CreatedReportShare },
      },
    },
    async (request, reply) => {
      assertDateOrder(request.body.filters);
      const share = await createShare(services, getCallerOrganisation(request).orgId, request.body);
      return reply.status(201).send(share);
    },
  );

  api.delete(
    '/report-shares/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revokes a link to a report',
        params: IdParams,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      await revokeShare(queries, getCallerOrganisation(request).orgId, request.params.id);
      return reply.status(204).send(null);
    },
  );

  // The token travels in a body, because addresses are logged.
  api.post(
    '/shared-report',
    {
      config: { access: 'public' },
      schema: {
        summary: "Returns a link's report, without groups of fewer than ten landings",
        body: SharedReportRequest,
        response: { 200: Report },
      },
    },
    (request) => readSharedReport(queries, request.body.token),
  );
}

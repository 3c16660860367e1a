import { IdParams, Uuid } from '@catch/domain/api/common';
import {
  Correction,
  RecordDetail,
  ReportAnswer,
  ReviewCounts,
  ReviewRequest,
} from '@catch/domain/api/records';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import { answerReport, excludeRecord, keepRecord, restoreRecord } from './admin-changes';
import { toStorableText } from './parse-input';
import { readRecordDetail, readReviewCounts } from './read-records';
import type { RecordServices } from './record-services';
import { changeRecords, correctRecord } from './review';

const DECISIONS = { keep: keepRecord, exclude: excludeRecord, restore: restoreRecord };

export function registerReviewRoutes(api: Api, services: RecordServices): void {
  const { queries } = services;

  api.patch(
    '/records/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Corrects or excludes a record',
        params: IdParams,
        body: Correction,
        response: { 200: RecordDetail },
      },
    },
    async (request) => {
      const admin = getCallerMember(request);
      await correctRecord(services, admin, request.params.id, request.body);
      return readRecordDetail(queries, admin, request.params.id);
    },
  );

  api.patch(
    '/records/:id/reports/:reportId',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Answers a monitor's mistake report",
        params: Type.Object({ id: Uuid, reportId: Uuid }),
        body: ReportAnswer,
        response: { 200: RecordDetail },
      },
    },
    async (request) => {
      const admin = getCallerMember(request);
      const { id, reportId } = request.params;
      await changeRecords(services, admin, [{ id }], (changes, row) =>
        answerReport(changes, row, reportId, toStorableText(request.body.answer)),
      );
      return readRecordDetail(queries, admin, id);
    },
  );

  api.get(
    '/review',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Counts the records that wait for an admin',
        description: '`GET /records?needsReview=true` lists the queue.',
        response: { 200: ReviewCounts },
      },
    },
    (request) => readReviewCounts(queries, getCallerMember(request).orgId),
  );

  api.post(
    '/review',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Keeps, excludes or restores records, all or none',
        body: ReviewRequest,
        response: { 200: ReviewCounts },
      },
    },
    async (request) => {
      const admin = getCallerMember(request);
      const { decision, reason, records } = request.body;
      await changeRecords(services, admin, records, (changes, row) =>
        DECISIONS[decision](changes, row, reason),
      );
      return readReviewCounts(queries, admin.orgId);
    },
  );
}

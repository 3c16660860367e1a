import type { Socket } from 'node:net';
import type { ExportName, ExportRequest } from '@catch/domain/api/exports';
import type { FieldLevel } from '@catch/domain/forms/form';
import { getLocalDate, MINUTE_MS } from '@catch/domain/time';
import type { FastifyReply } from 'fastify';
import type { OrganisationScope } from '../auth/identify-caller';
import { ProblemError } from '../http/problems';
import { readOrganisation } from '../members/organisations';
import type { ServerServices } from '../services';
import { assertDateOrder } from '../summary/date-range';
import { generateCsv } from './csv';
import { ExportQueue } from './export-queue';
import { runWithExportSource, type ExportSource } from './export-source';
import { buildFileName } from './file-name';
import { generateGeoJson } from './geojson';
import { sendDownload, type Download } from './send-download';
import { assertWorkbookFits, generateWorkbook } from './workbook';

const STALL_TIMEOUT_MS = MINUTE_MS;
/** RFC 3339 has a year 0, and PostgreSQL has none. */
const MIN_DATE = '0001-01-01';

interface ExportFormat extends Pick<Download, 'contentType' | 'isCompressible'> {
  generateChunks: (source: ExportSource) => Download['chunks'];
}

export const EXPORT_FORMATS: Record<ExportName, ExportFormat> = {
  'landings.csv': defineCsvFormat('trip'),
  'catches.csv': defineCsvFormat('line'),
  'individuals.csv': defineCsvFormat('individual'),
  'landings.geojson': {
    contentType: 'application/geo+json',
    isCompressible: true,
    generateChunks: generateGeoJson,
  },
  'workbook.xlsx': {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    isCompressible: false,
    generateChunks: generateWorkbook,
  },
};

function defineCsvFormat(level: FieldLevel): ExportFormat {
  return {
    contentType: 'text/csv; charset=utf-8',
    isCompressible: true,
    generateChunks: (source) => generateCsv(source, level),
  };
}

export function createExporter({ database, clock }: ServerServices) {
  const queue = new ExportQueue();

  /** Runs `read` once the queue admits it, and aborts when the client disconnects. */
  async function readSource(
    reply: FastifyReply,
    organisation: OrganisationScope,
    options: ExportRequest,
    read: (source: ExportSource, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const stopListening = abortOnDisconnect(reply.request.socket, controller);
    const run = () =>
      runWithExportSource(database, organisation, { options, signal }, (source) =>
        read(source, signal),
      );
    try {
      await queue.runJob({ orgId: organisation.orgId, controller, run });
    } catch (error) {
      // An abort closes the database connection, whose error would hide the cause.
      throw signal.aborted ? signal.reason : error;
    } finally {
      stopListening();
    }
  }

  /** Throws whatever would refuse the download, so that the app can explain it. */
  async function checkExport(
    reply: FastifyReply,
    organisation: OrganisationScope,
    request: ExportRequest,
  ) {
    assertValidDates(request);
    if (request.name !== 'workbook.xlsx') return;
    await readSource(reply, organisation, request, assertWorkbookFits);
  }

  async function sendExport(
    reply: FastifyReply,
    organisation: OrganisationScope,
    request: ExportRequest,
  ) {
    assertValidDates(request);
    const { generateChunks, ...format } = EXPORT_FORMATS[request.name];
    const { name: organisationName } = await readOrganisation(database.queries, organisation.orgId);
    const date = getLocalDate(clock.now(), organisation.utcOffsetMinutes);
    const fileName = buildFileName(request.name, organisationName, date);
    await readSource(reply, organisation, request, (source, signal) => {
      const download = { ...format, fileName, chunks: generateChunks(source) };
      return sendDownload(reply, download, { signal, stallTimeoutMs: STALL_TIMEOUT_MS });
    });
  }

  return { checkExport, sendExport };
}

function assertValidDates({ from, to }: ExportRequest): void {
  assertDateOrder({ from, to });
  if ([from, to].some((date) => date && date < MIN_DATE)) {
    throw new ProblemError('malformed_request', `"from" and "to" must be ${MIN_DATE} or later.`);
  }
}

/** Listens on the socket, because a response queued behind a pipelined one never emits 'close'. */
function abortOnDisconnect(socket: Socket, controller: AbortController): () => void {
  const abort = () =>
    controller.abort(new ProblemError('malformed_request', 'The client disconnected.'));
  if (socket.destroyed) abort();
  socket.once('close', abort);
  return () => socket.off('close', abort);
}

/** Turns every failure into `application/problem+json`. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ProblemError } from './problems';

/** SQLSTATE class of values that PostgreSQL cannot store, such as text with a NUL. */
const DATA_EXCEPTION_CLASS = '22';

export function handleError(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problem } = classifyError(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

function classifyError(error: FastifyError | ProblemError): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof pg.DatabaseError && error.code.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ProblemError('malformed_request', `A value cannot be stored: ${error.message}`);
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 404) return new ProblemError('not_found');
  if (statusCode === 413) return new ProblemError('too_large', message);
  if (statusCode === 415) return new ProblemError('unsupported_media_type', message);
  if (statusCode < 500) return new ProblemError('malformed_request', message);
  return new ProblemError('internal_error');
}

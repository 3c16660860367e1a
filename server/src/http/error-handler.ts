/** Turns every failure into `application/problem+json`. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError, isUnstorableValueError } from '../database/errors';
import { ProblemError } from './problems';

export function handleError(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problem } = classifyError(error, request);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (problem.retryAfterSeconds) void reply.header('retry-after', problem.retryAfterSeconds);
  // Closing the connection mid-upload would show the sender a reset instead of this reply.
  if (problem.status === 413) void reply.removeHeader('connection');
  void reply.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

function classifyError(error: FastifyError | ProblemError, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isUnstorableValueError(error)) {
    return new ProblemError('malformed_request', `A value cannot be stored: ${error.message}`);
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 404) return new ProblemError('not_found');
  if (statusCode === 413)
    return new ProblemError(
      'too_large',
      `The body exceeds ${request.routeOptions.bodyLimit} bytes.`,
    );
  if (statusCode === 415) return new ProblemError('unsupported_media_type', message);
  if (statusCode < 500) return new ProblemError('malformed_request', message);
  if (isTransientDatabaseError(error))
    return new ProblemError('unavailable', 'The database does not answer.');
  return new ProblemError('internal_error');
}

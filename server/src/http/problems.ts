/** The catalogue of the API's errors. Clients rely on the codes. */
import type { Problem } from '@catch/domain/api/common';

const PROBLEMS = {
  malformed_request: [400, 'The request is malformed.'],
  code_invalid: [400, 'The code is wrong, used or expired.'],
  password_required: [400, 'A mailed code needs a password.'],
  unauthenticated: [401, 'The request has no valid credentials.'],
  credentials_incorrect: [401, 'Email or password incorrect.'],
  member_deactivated: [403, 'The member is deactivated.'],
  no_organisation: [403, 'The account belongs to no organisation.'],
  forbidden: [403, "The caller's role does not allow this request."],
  not_found: [404, 'The resource does not exist.'],
  email_taken: [409, 'The email address is in use.'],
  site_name_taken: [409, 'Another landing site has that name.'],
  already_member: [409, 'The account already belongs to an organisation.'],
  last_admin: [409, 'The last active admin cannot be demoted or deactivated.'],
  config_outdated: [409, 'basedOn is not the newest form version.'],
  revision_unknown: [409, 'The revision is unknown: the server was restored from a backup.'],
  share_overlaps: [409, 'An active link can cover some of the same landings.'],
  conflict: [409, "The request conflicts with the resource's current state."],
  cursor_expired: [410, 'The cursor is not valid for this database. Start again without one.'],
  too_large: [413, 'The request exceeds a size limit.'],
  unsupported_media_type: [415, 'The content type or encoding is not supported.'],
  email_required: [422, 'An admin needs an email address.'],
  form_invalid: [422, 'The form cannot be used.'],
  record_invalid: [422, 'The record does not fit its form version.'],
  file_unreadable: [422, 'The file cannot be imported.'],
  workbook_too_large: [422, "The workbook would exceed Excel's row limit."],
  unprocessable: [422, 'The request is well-formed but cannot be applied.'],
  rate_limited: [429, 'Too many requests.'],
  internal_error: [500, 'The server failed to handle the request.'],
  mail_failed: [502, 'The mail server did not accept the message.'],
  unavailable: [503, 'The service is temporarily unavailable.'],
} as const satisfies Record<string, [status: number, title: string]>;

export type ProblemCode = keyof typeof PROBLEMS;

/** Throw from a route or hook to answer with `application/problem+json`. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(
    code: ProblemCode,
    detail?: string,
    extensions: Record<string, unknown> = {},
    options?: ErrorOptions,
  ) {
    const [status, title] = PROBLEMS[code];
    super(detail ?? title, options);
    this.problem = { ...extensions, status, code, title, detail };
  }
}

import { ClientError } from '../errors';

/** Scheme, host with optional port, and optional path. Credentials, query and fragment are refused. */
const SERVER_URL_PATTERN =
  /^(https?):\/\/((?:[a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::\d{1,5})?)(\/[\w.~%/-]*)?$/i;
const MAX_SERVER_URL_LENGTH = 500;

/** Returns one spelling for each address, without a trailing slash. Hermes has no URL parser. */
export function normaliseServerUrl(text: string, allowsPlainHttp: boolean): string {
  const match = text.length <= MAX_SERVER_URL_LENGTH && SERVER_URL_PATTERN.exec(text.trim());
  if (!match) throw new ClientError('server_url_invalid', 'serverUrl is not an HTTP(S) address.');

  const [, scheme = '', host = '', path = ''] = match;
  const isSecure = scheme.toLowerCase() === 'https';
  if (!isSecure && !allowsPlainHttp) {
    throw new ClientError('server_url_insecure', 'serverUrl must use HTTPS.');
  }
  const defaultPortPattern = isSecure ? /:443$/ : /:80$/;
  const origin = `${scheme}://${host.replace(defaultPortPattern, '')}`.toLowerCase();
  return origin + path.replace(/\/+$/, '');
}

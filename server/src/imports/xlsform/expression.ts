/** Parses the part of XPath that conditions and constraints use. Arithmetic and paths are not in it. */

export type ComparisonOperator = '=' | '!=' | '<' | '<=' | '>' | '>=';

export type Expression =
  | { kind: 'literal'; value: string | number }
  /** `${name}` */
  | { kind: 'question'; name: string }
  /** A bare name, which in a choice filter is a column of the choices sheet. */
  | { kind: 'column'; name: string }
  /** `.` */
  | { kind: 'self' }
  | { kind: 'call'; name: string; operands: Expression[] }
  | { kind: 'and' | 'or'; operands: Expression[] }
  | { kind: 'comparison'; operator: ComparisonOperator; left: Expression; right: Expression };

export class UnsupportedExpressionError extends Error {}

/** The operator that gives the same result with the operands exchanged. */
export const MIRRORED_OPERATORS = {
  '=': '=',
  '!=': '!=',
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
} as const;

const MAX_EXPRESSION_LENGTH = 20_000;
const MAX_NESTING_DEPTH = 50;
const TOKEN =
  /\$\{[^{}]*\}|'[^']*'|"[^"]*"|-?(?:\d+\.?\d*|\.\d+)|[\p{L}_][\p{L}\d_:.-]*|[!<>]=|\S/gu;

/** Throws `UnsupportedExpressionError` for anything outside the grammar. */
export function parseExpression(text: string): Expression {
  if (text.length > MAX_EXPRESSION_LENGTH) throw new UnsupportedExpressionError();
  // pyxform also accepts the curly quotation marks that spreadsheets substitute.
  const tokens = text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').match(TOKEN) ?? [];
  const expression = parseDisjunction(tokens, 0);
  if (tokens.length > 0) throw new UnsupportedExpressionError();
  return expression;
}

/** Each of these parsers removes what it has read from the start of `tokens`. */
function parseDisjunction(tokens: string[], depth: number): Expression {
  if (depth > MAX_NESTING_DEPTH) throw new UnsupportedExpressionError();
  return parseJunction(tokens, 'or', () =>
    parseJunction(tokens, 'and', () => parseComparison(tokens, depth)),
  );
}

function parseJunction(
  tokens: string[],
  kind: 'and' | 'or',
  parseOperand: () => Expression,
): Expression {
  const first = parseOperand();
  const operands = [first];
  while (acceptToken(tokens, kind)) operands.push(parseOperand());
  return operands.length === 1 ? first : { kind, operands };
}

function parseComparison(tokens: string[], depth: number): Expression {
  const left = parsePrimary(tokens, depth);
  const [operator = ''] = tokens;
  if (!isComparisonOperator(operator)) return left;
  tokens.shift();
  return { kind: 'comparison', operator, left, right: parsePrimary(tokens, depth) };
}

function parsePrimary(tokens: string[], depth: number): Expression {
  const token = tokens.shift() ?? '';
  if (token === '(') {
    const expression = parseDisjunction(tokens, depth + 1);
    expectToken(tokens, ')');
    return expression;
  }
  if (token === '.') return { kind: 'self' };
  if (token.startsWith('${')) return { kind: 'question', name: token.slice(2, -1).trim() };
  if (/^['"]./s.test(token)) return { kind: 'literal', value: token.slice(1, -1) };
  if (/^-?\.?\d/.test(token)) return { kind: 'literal', value: Number(token) };
  if (!/^[\p{L}_]/u.test(token)) throw new UnsupportedExpressionError();
  if (!acceptToken(tokens, '(')) return { kind: 'column', name: token };
  return { kind: 'call', name: token, operands: parseArguments(tokens, depth + 1) };
}

function parseArguments(tokens: string[], depth: number): Expression[] {
  if (acceptToken(tokens, ')')) return [];
  const operands = [parseDisjunction(tokens, depth)];
  while (acceptToken(tokens, ',')) operands.push(parseDisjunction(tokens, depth));
  expectToken(tokens, ')');
  return operands;
}

function acceptToken(tokens: string[], expected: string): boolean {
  if (tokens[0]?.toLowerCase() !== expected) return false;
  tokens.shift();
  return true;
}

function expectToken(tokens: string[], expected: string): void {
  if (!acceptToken(tokens, expected)) throw new UnsupportedExpressionError();
}

function isComparisonOperator(token: string): token is ComparisonOperator {
  return Object.hasOwn(MIRRORED_OPERATORS, token);
}

/** Returns undefined if `convert` meets an unsupported expression. */
export function tryConversion<Result>(convert: () => Result): Result | undefined {
  try {
    return convert();
  } catch (error) {
    if (error instanceof UnsupportedExpressionError) return undefined;
    throw error;
  }
}

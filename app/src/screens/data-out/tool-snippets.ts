export const TOOLS = ['excel', 'powerBi', 'r', 'warehouse'] as const;
export type Tool = (typeof TOOLS)[number];

const TABLES = ['landings', 'catches', 'individuals'] as const;

/**
 * By default readr takes the text "NA" for a blank, and guesses a column's type from a sample of
 * rows, in which a newer field may be blank.
 */
const READR_OPTIONS = 'na = "", guess_max = Inf';

interface SnippetOptions {
  serverUrl: string;
  secret: string;
  decimalComma: boolean;
}

interface Snippet {
  source: 'feed' | (typeof TABLES)[number];
  text: string;
}

/** Power Query parses numbers by the computer's region, where 2.5 may be text or 25. */
export function readsRegionalNumbers(tool: Tool): boolean {
  return tool === 'excel' || tool === 'powerBi';
}

/** Returns what to paste into `tool`. */
export function listSnippets(
  tool: Tool,
  { serverUrl, secret, decimalComma }: SnippetOptions,
): Snippet[] {
  if (tool === 'warehouse') return [{ source: 'feed', text: `${serverUrl}/feed?key=${secret}` }];
  return TABLES.map((source) => {
    const url = `${serverUrl}/exports/${source}.csv?key=${secret}`;
    if (tool === 'r')
      return { source, text: `${source} <- readr::read_csv("${url}", ${READR_OPTIONS})` };
    return { source, text: decimalComma ? `${url}&decimalComma=true` : url };
  });
}

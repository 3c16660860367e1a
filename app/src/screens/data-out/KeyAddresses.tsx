import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';

const TOOLS = ['excel', 'powerBi', 'r', 'warehouse'] as const;
type Tool = (typeof TOOLS)[number];

const TABLES = ['landings', 'catches', 'individuals'] as const;

export function KeyAddresses({ secret }: { secret: string }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [tool, setTool] = useState<Tool>('excel');
  const snippets = useSnippets(tool, secret);
  const sharing = useMutation({ mutationFn: (text: string) => files.shareText(text) });
  const copiedText = sharing.data === 'copied' ? sharing.variables : undefined;
  return (
    <>
      <Notice tone="warning" message={t('dataOut.addresses.warning')} />
      <Select
        label={t('dataOut.addresses.tool')}
        hint={t(`dataOut.addresses.instructions.${tool}`)}
        options={TOOLS.map((value) => ({ value, label: t(`dataOut.addresses.tools.${value}`) }))}
        value={tool}
        onChange={setTool}
      />
      <ErrorNotice error={sharing.error} />
      {snippets.map(({ name, text }) => (
        <Card key={name} gap="sm">
          <Row wrap justify="space-between" gap="sm">
            <Text variant="label">{name}</Text>
            <Button
              label={
                text === copiedText ? t('dataOut.addresses.copied') : t('dataOut.addresses.copy')
              }
              accessibilityLabel={
                text === copiedText ? undefined : t('dataOut.addresses.copyNamed', { name })
              }
              icon={text === copiedText ? Check : Copy}
              onPress={() => sharing.mutate(text)}
            />
          </Row>
          <Text selectable variant="caption">
            {text}
          </Text>
        </Card>
      ))}
    </>
  );
}

/** Returns what to paste into `tool`. */
function useSnippets(tool: Tool, secret: string): { name: string; text: string }[] {
  const { t } = useTranslation();
  const { serverUrl } = useProfile();
  if (tool === 'warehouse') {
    return [{ name: t('dataOut.addresses.feed'), text: `${serverUrl}/feed?key=${secret}` }];
  }
  return TABLES.map((table) => {
    const url = `${serverUrl}/exports/${table}.csv?key=${secret}`;
    // readr guesses a column's type from a sample of rows, in which a newer field may be blank.
    const text = tool === 'r' ? `${table} <- readr::read_csv("${url}", guess_max = Inf)` : url;
    return { name: t(`dataOut.files.${table}`), text };
  });
}

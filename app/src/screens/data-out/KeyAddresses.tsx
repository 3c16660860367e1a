import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useProfile, useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { listSnippets, readsRegionalNumbers, TOOLS, type Tool } from './tool-snippets';

export function KeyAddresses({ secret }: { secret: string }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { serverUrl } = useProfile();
  const { decimalMark } = useFormatters();
  const [tool, setTool] = useState<Tool>('excel');
  const [decimalComma, setDecimalComma] = useState(decimalMark === ',');
  const snippets = listSnippets(tool, { serverUrl, secret, decimalComma }).map(
    ({ source, text }) => ({
      name: source === 'feed' ? t('dataOut.addresses.feed') : t(`dataOut.files.${source}`),
      text,
    }),
  );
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
      {readsRegionalNumbers(tool) && (
        <Option
          role="checkbox"
          label={t('dataOut.download.decimalComma')}
          selected={decimalComma}
          onPress={() => setDecimalComma(!decimalComma)}
        />
      )}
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

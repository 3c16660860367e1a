import { hasProblemCode } from '@catch/client/errors';
import type { DownloadLink, ExportOptions, ExportRequest } from '@catch/domain/api/exports';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useCatalogue, useClient, useProfile, useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Grid } from '../../ui/Grid';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { Select } from '../../ui/Select';
import { Heading } from '../../ui/Text';

const FILES = [
  { id: 'workbook', name: 'workbook.xlsx' },
  { id: 'landings', name: 'landings.csv' },
  { id: 'catches', name: 'catches.csv' },
  { id: 'individuals', name: 'individuals.csv' },
  { id: 'map', name: 'landings.geojson' },
] as const;

export function DownloadForm() {
  const { t } = useTranslation();
  const { decimalMark } = useFormatters();
  const download = useDownload();
  const [request, setRequest] = useState<ExportRequest>({
    name: 'workbook.xlsx',
    decimalComma: decimalMark === ',',
  });
  const { name, from, to, decimalComma = false } = request;
  const selectedFile = FILES.find((file) => file.name === name);
  const hasReversedDates = from !== undefined && to !== undefined && from > to;

  function changeRequest(changes: Partial<ExportRequest>) {
    setRequest({ ...request, ...changes });
    download.reset();
  }

  return (
    <>
      <Heading aria-level={2}>{t('dataOut.download.title')}</Heading>
      <Select
        label={t('dataOut.download.file')}
        hint={selectedFile && t(`dataOut.fileHints.${selectedFile.id}`)}
        options={FILES.map((file) => ({ value: file.name, label: t(`dataOut.files.${file.id}`) }))}
        value={name}
        onChange={(newName) => changeRequest({ name: newName })}
      />
      {name.endsWith('.csv') && (
        <Option
          role="checkbox"
          label={t('dataOut.download.decimalComma')}
          selected={decimalComma}
          onPress={() => changeRequest({ decimalComma: !decimalComma })}
        />
      )}
      <FilterFields options={request} onChange={changeRequest} />
      {hasReversedDates && <Notice tone="warning" message={t('dataOut.download.datesReversed')} />}
      {download.isSuccess && <Notice tone="success" message={t('dataOut.download.started')} />}
      {hasProblemCode(download.error, 'workbook_too_large') ? (
        <Notice tone="warning" message={t('dataOut.download.tooLarge')} />
      ) : (
        <ErrorNotice error={download.error} />
      )}
      <Button
        label={t('dataOut.download.start')}
        icon={Download}
        variant="primary"
        disabled={hasReversedDates}
        busy={download.isPending}
        onPress={() => download.mutate(request)}
      />
    </>
  );
}

/** The browser streams the file from a signed address, so the app never holds it in memory. */
function useDownload() {
  const { api } = useClient();
  const { files } = useServices();
  const { serverUrl } = useProfile();
  return useMutation({
    async mutationFn(request: ExportRequest) {
      const { path } = await api.sendRequest<DownloadLink>('POST', '/downloads', request);
      await files.downloadUrl(serverUrl + path);
    },
  });
}

interface FilterFieldsProps {
  options: ExportOptions;
  /** Receives only the options that change. */
  onChange: (changes: ExportOptions) => void;
}

function FilterFields({ options, onChange }: FilterFieldsProps) {
  const { t } = useTranslation();
  const { sites } = useCatalogue();
  return (
    <>
      <Grid minColumnWidth={160} maxColumnCount={2}>
        {(['from', 'to'] as const).map((option) => (
          <DateField
            key={option}
            label={t(`dataOut.download.${option}`)}
            value={options[option]}
            onChange={(date) => onChange({ [option]: date })}
          />
        ))}
      </Grid>
      <Select
        label={t('dataOut.download.site')}
        options={[
          { value: undefined, label: t('dataOut.download.allSites') },
          ...sites.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={options.landingSiteId}
        onChange={(landingSiteId) => onChange({ landingSiteId })}
      />
      {(['includeWithdrawn', 'includeExcluded'] as const).map((option) => (
        <Option
          key={option}
          role="checkbox"
          label={t(`dataOut.download.${option}`)}
          selected={options[option] ?? false}
          onPress={() => onChange({ [option]: !options[option] })}
        />
      ))}
    </>
  );
}

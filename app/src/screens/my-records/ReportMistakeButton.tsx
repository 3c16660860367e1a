import { MAX_MESSAGE_LENGTH } from '@catch/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../records/AnswerRow';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Grid } from '../../ui/Grid';
import { ErrorNotice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { Tile } from '../../ui/Tile';

/** Leaves room in the message for the label of the kind. */
const MAX_DETAILS_LENGTH = MAX_MESSAGE_LENGTH - 100;

/** Pictures let a monitor who does not write make a report. */
const MISTAKE_KINDS = [
  { kind: 'species', picture: 'species' },
  { kind: 'number', picture: 'weight' },
  { kind: 'siteOrDate', picture: 'date' },
  { kind: 'duplicate', picture: 'note' },
] as const;
type MistakeKind = (typeof MISTAKE_KINDS)[number]['kind'];

/** Holds the unsent report, so that closing the dialog loses no text. */
export function ReportMistakeButton({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { records } = useClient();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedKind, setSelectedKind] = useState<MistakeKind>();
  const [details, setDetails] = useState('');
  const kindLabel = selectedKind && t(`records.report.kinds.${selectedKind}`);
  const message = [kindLabel, details.trim()].filter(Boolean).join(': ');
  const report = useMutation({
    mutationFn: () => records.reportMistake(recordId, message),
    onSuccess: () => {
      setIsOpen(false);
      setSelectedKind(undefined);
      setDetails('');
    },
  });

  return (
    <>
      <Button icon={Flag} label={t('records.report.action')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t('records.report.question')} onClose={() => setIsOpen(false)}>
          <Grid minColumnWidth={110} maxColumnCount={4}>
            {MISTAKE_KINDS.map(({ kind, picture }) => (
              <Tile
                key={kind}
                role="radio"
                picture={<Picture name={picture} size={SMALL_PICTURE_SIZE} />}
                label={t(`records.report.kinds.${kind}`)}
                selected={kind === selectedKind}
                onPress={() => setSelectedKind(kind === selectedKind ? undefined : kind)}
              />
            ))}
          </Grid>
          <TextField
            label={t('records.report.details')}
            value={details}
            maxLength={MAX_DETAILS_LENGTH}
            onChangeText={setDetails}
          />
          <ErrorNotice error={report.error} />
          <Button
            variant="primary"
            icon={Send}
            label={t('records.report.send')}
            disabled={!message}
            busy={report.isPending}
            onPress={report.mutate}
          />
        </Dialog>
      )}
    </>
  );
}

import { hasProblemCode } from '@catch/client/errors';
import type { LandingSite, SiteChanges } from '@catch/domain/api/sites';
import { parseCoordinate } from '@catch/domain/coordinates';
import { isSiteNameTaken } from '@catch/domain/site-names';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { TextField } from '../../ui/TextField';
import { EditDialog } from './EditDialog';

const AXES = ['lat', 'lon'] as const;

/** Adds a site, or edits `site`. */
export function SiteDialog({ site, onClose }: { site?: LandingSite; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { sites } = useCatalogue();
  const [edits, setEdits] = useState<{ name?: string; lat?: string; lon?: string }>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [takenName, setTakenName] = useState<string>();
  const saving = useServerMutation((changes: SiteChanges) =>
    site
      ? api.sendRequest('PATCH', `/sites/${site.id}`, changes)
      : api.sendRequest('POST', '/sites', changes),
  );

  const texts = {
    name: site?.name ?? '',
    lat: `${site?.lat ?? ''}`,
    lon: `${site?.lon ?? ''}`,
    ...edits,
  };
  const name = texts.name.trim();
  const position = {
    lat: parseCoordinate(texts.lat, 'lat') ?? null,
    lon: parseCoordinate(texts.lon, 'lon') ?? null,
  };
  const hasPosition = AXES.some((axis) => texts[axis].trim() !== '');
  const invalidAxes = AXES.filter((axis) => hasPosition && position[axis] === null);

  function saveSite(change: { active?: boolean }) {
    setShowsErrors(true);
    if (!name || invalidAxes.length > 0 || saving.isPending) return;
    if (isSiteNameTaken(sites, name, site?.id)) return setTakenName(name);
    saving.mutate({ name, ...position, ...change }, { onSuccess: onClose });
  }

  // The server also knows the sites that this device has not synced yet.
  const isNameRefused = hasProblemCode(saving.error, 'site_name_taken');

  function getNameError(): string | undefined {
    if (showsErrors && !name) return t('catalogue.nameRequired');
    const isTaken = name === takenName || (isNameRefused && name === saving.variables?.name);
    return isTaken ? t('catalogue.sites.nameTaken') : undefined;
  }

  return (
    <EditDialog
      title={site ? t('catalogue.sites.edit') : t('catalogue.sites.add')}
      isChanged={Object.keys(edits).length > 0}
      isActive={site?.active}
      saving={{ isPending: saving.isPending, error: isNameRefused ? null : saving.error }}
      onSave={saveSite}
      onClose={onClose}
    >
      <TextField
        label={t('catalogue.roles.name')}
        value={texts.name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => setEdits({ ...edits, name: text })}
        onSubmitEditing={() => saveSite({})}
        error={getNameError()}
        autoCorrect={false}
      />
      {AXES.map((axis) => (
        <TextField
          key={axis}
          label={t(`catalogue.roles.${axis}`)}
          value={texts[axis]}
          onChangeText={(text) => setEdits({ ...edits, [axis]: text })}
          onSubmitEditing={() => saveSite({})}
          hint={t(`catalogue.sites.hints.${axis}`)}
          error={
            showsErrors && invalidAxes.includes(axis)
              ? t(`catalogue.sites.errors.${axis}`)
              : undefined
          }
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      ))}
    </EditDialog>
  );
}

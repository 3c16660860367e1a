import type { LandingSite, SiteChanges } from '@catch/domain/api/sites';
import { parseCoordinate } from '@catch/domain/coordinates';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { TextField } from '../../ui/TextField';
import { EditDialog } from './EditDialog';

const AXES = ['lat', 'lon'] as const;

/** Adds a site, or edits `site`. */
export function SiteDialog({ site, onClose }: { site?: LandingSite; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [edits, setEdits] = useState<{ name?: string; lat?: string; lon?: string }>({});
  const [showsErrors, setShowsErrors] = useState(false);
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
    saving.mutate({ name, ...position, ...change }, { onSuccess: onClose });
  }

  return (
    <EditDialog
      title={site ? t('catalogue.sites.edit') : t('catalogue.sites.add')}
      isChanged={Object.keys(edits).length > 0}
      isActive={site?.active}
      saving={saving}
      onSave={saveSite}
      onClose={onClose}
    >
      <TextField
        label={t('catalogue.roles.name')}
        value={texts.name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => setEdits({ ...edits, name: text })}
        onSubmitEditing={() => saveSite({})}
        error={showsErrors && !name ? t('catalogue.nameRequired') : undefined}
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

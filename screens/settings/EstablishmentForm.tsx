import union from 'lodash/union';
import Globe from 'lucide-react-native/icons/globe';
import Banner from '../../components/Banner';
import ChoiceChips, { type Choice } from '../../components/ChoiceChips';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { formatSiret, normalizeSiret, SIRET_PATTERN } from '../../domain/siret';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useEstablishmentForm } from '../../hooks/settings/useEstablishmentForm';
import { useSyncedForm } from '../../hooks/form/useSyncedForm';
import { trimToNull } from '../../utils/text';
import { formatTimeZone, TIME_ZONES } from '../../utils/timeZoneLabels';
import UnsentChangeBanner from './UnsentChangeBanner';

function getSiretError(text: string): string | null {
  return SIRET_PATTERN.test(normalizeSiret(text)) ? null : 'Un SIRET comporte 14 chiffres.';
}

/** The API accepts any IANA time zone, so currentTimeZone is offered even when it has no label. */
function listTimeZoneChoices(currentTimeZone: string): Choice<string>[] {
  return union(TIME_ZONES, [currentTimeZone]).map(value => ({
    value,
    label: formatTimeZone(value),
  }));
}

export default function EstablishmentForm() {
  const establishment = useEstablishment();
  const form = useSyncedForm({
    name: establishment.name,
    address: establishment.address ?? '',
    siret: formatSiret(establishment.siret ?? ''),
    timezone: establishment.timezone,
  });
  const timeZone = form.watch('timezone');
  const submission = useEstablishmentForm(form, values => ({
    name: values.name.trim(),
    address: trimToNull(values.address),
    siret: normalizeSiret(values.siret) || null,
    timezone: values.timezone,
  }));

  return (
    <Screen
      header={<StackHeader isForm title="Établissement" subtitle="En-tête de vos rapports" />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <UnsentChangeBanner table="establishments" rowId={establishment.id} />
      <FormTextField
        control={form.control}
        name="name"
        label="Nom"
        requiredMessage="Saisissez le nom de l’établissement."
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Adresse"
        isOptional
        multiline
        autoComplete="street-address"
      />
      <FormTextField
        control={form.control}
        name="siret"
        label="SIRET"
        isOptional
        inputMode="numeric"
        getError={getSiretError}
      />
      <ChoiceChips
        label="Fuseau horaire"
        choices={listTimeZoneChoices(establishment.timezone)}
        value={timeZone}
        onChange={value => form.setValue('timezone', value, { shouldDirty: true })}
      />
      {timeZone !== establishment.timezone && (
        <Banner
          tone="warning"
          icon={Globe}
          message="Toutes les heures, y compris celles des saisies passées, s’afficheront dans ce fuseau."
        />
      )}
    </Screen>
  );
}

import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { Fragment } from 'react';
import FormDecimalField from '../../components/form/FormDecimalField';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { formatThreshold } from '../../domain/frenchFormat';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '../../domain/temperature';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useEstablishmentForm } from '../../hooks/settings/useEstablishmentForm';
import { useSyncedForm } from '../../hooks/form/useSyncedForm';
import { formatDecimalInput, parseValidDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { LIMIT_SECTIONS } from './limitSections';
import UnsentChangeBanner from './UnsentChangeBanner';

const LIMIT_NAMES = LIMIT_SECTIONS.flatMap(section => section.fields.map(field => field.name));
const BOUND_LABELS = { min: 'minimum', max: 'maximum' };

export default function LimitsForm() {
  const establishment = useEstablishment();
  const form = useSyncedForm(mapValues(pick(establishment, LIMIT_NAMES), formatDecimalInput));
  const submission = useEstablishmentForm(form, values => mapValues(values, parseValidDecimal));

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title="Limites de température"
          subtitle="Sans effet sur les saisies passées"
        />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <UnsentChangeBanner table="establishments" rowId={establishment.id} />
      {LIMIT_SECTIONS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          {fields.map(({ name, label, bound }) => (
            <FormDecimalField
              key={name}
              control={form.control}
              name={name}
              label={`${label}, ${BOUND_LABELS[bound]}`}
              hint={`Par défaut : ${formatThreshold(DEFAULT_ESTABLISHMENT_LIMITS[name])}`}
              range={TEMPERATURE_RANGE}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}

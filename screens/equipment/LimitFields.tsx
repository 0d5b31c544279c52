import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { UseFormReturn } from 'react-hook-form';
import Banner from '../../components/Banner';
import ChoiceChips from '../../components/ChoiceChips';
import FormDecimalField from '../../components/form/FormDecimalField';
import type { EquipmentKind } from '../../domain/enums';
import { areLimitsOrdered, FRIDGE_PRESETS, type TemperatureLimits } from '../../domain/temperature';
import { parseDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { setFormLimits, type EquipmentFormValues } from './equipmentFormValues';

const PRESET_CHOICES = FRIDGE_PRESETS.map(({ label }) => ({ label, value: label }));

function getLimitsWarning(kind: EquipmentKind, { minC, maxC }: TemperatureLimits): string | null {
  if (kind === 'freezer' && maxC !== null && maxC > 0) {
    return 'Le maximum d’un congélateur est normalement négatif. Vérifiez le signe.';
  }
  return minC === null && maxC === null
    ? 'Sans limite, aucune température ne sera signalée.'
    : null;
}

export default function LimitFields({ form }: { form: UseFormReturn<EquipmentFormValues> }) {
  const [kind, minText, maxText] = form.watch(['kind', 'minC', 'maxC']);
  const minC = parseDecimal(minText);
  const maxC = parseDecimal(maxText);
  const preset = FRIDGE_PRESETS.find(({ limits }) => limits.minC === minC && limits.maxC === maxC);
  const warning = getLimitsWarning(kind, { minC, maxC });

  function selectPreset(label: string): void {
    const selectedPreset = FRIDGE_PRESETS.find(candidate => candidate.label === label);
    if (selectedPreset) {
      setFormLimits(form, selectedPreset.limits);
    }
  }

  return (
    <>
      {kind === 'fridge' && (
        <ChoiceChips
          label="Contenu"
          choices={PRESET_CHOICES}
          value={preset?.label ?? null}
          onChange={selectPreset}
        />
      )}
      {kind !== 'fryer' && (
        <FormDecimalField
          control={form.control}
          name="minC"
          label="Minimum"
          isOptional
          range={TEMPERATURE_RANGE}
          getError={(value, values) =>
            areLimitsOrdered({ minC: value, maxC: parseDecimal(values.maxC) })
              ? null
              : ERROR_MESSAGES.LIMITS_NOT_ORDERED
          }
        />
      )}
      <FormDecimalField
        control={form.control}
        name="maxC"
        dependentName="minC"
        label="Maximum"
        isOptional
        range={TEMPERATURE_RANGE}
        hint="Les limites s’appliquent aux prochains relevés."
      />
      {warning !== null && <Banner tone="warning" icon={TriangleAlert} message={warning} />}
    </>
  );
}

import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Field from '../../components/Field';
import FormTextField from '../../components/form/FormTextField';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import SuggestionChips from '../../components/SuggestionChips';
import { SERVICE_TYPES } from '../../domain/enums';
import { SERVICE_TYPE_LABELS } from '../../domain/frenchLabels';
import { getServiceLimits } from '../../domain/temperature';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useServiceReadings, type Dish } from '../../hooks/temperatures/useReadings';
import { listSuggestions } from '../../utils/suggestions';
import { formatLimitsCaption } from '../../utils/temperatureLabels';

const TYPE_CHOICES = SERVICE_TYPES.map(type => ({ value: type, label: SERVICE_TYPE_LABELS[type] }));

export interface DishSheetProps {
  initialDish?: Dish;
  /** Set for a saved reading, whose limits never change. */
  isTypeFixed?: boolean;
  onConfirm: (dish: Dish) => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

export default function DishSheet({
  initialDish = { product: '', serviceType: 'hot' },
  isTypeFixed,
  onConfirm,
  onClose,
}: DishSheetProps) {
  const establishment = useEstablishment();
  const recentReadings = useServiceReadings();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({ defaultValues: initialDish });
  const { dirtyFields } = form.formState;
  const limits = getServiceLimits(form.watch('serviceType'), establishment);

  /** A suggested dish keeps the type of its last reading, unless the user has chosen one. */
  function selectSuggestion(product: string): void {
    const lastType = recentReadings.find(reading => reading.product === product)?.serviceType;
    confirmDish({
      product,
      serviceType:
        lastType && !isTypeFixed && !dirtyFields.serviceType
          ? lastType
          : form.getValues('serviceType'),
    });
  }

  function confirmDish({ product, serviceType }: Dish): void {
    onClose();
    onConfirm({ product: product.trim(), serviceType });
  }

  return (
    <Sheet
      title="Quel plat ?"
      onClose={onClose}
      confirmClose={dirtyFields.product ? confirmDiscard : undefined}
      footer={<Button label="Continuer" onPress={form.handleSubmit(confirmDish)} />}
    >
      <FormTextField
        control={form.control}
        name="product"
        label="Plat"
        placeholder="Gratin, salade…"
        requiredMessage="Indiquez le nom du plat."
      />
      <SuggestionChips
        icon={History}
        suggestions={listSuggestions(
          recentReadings.flatMap(reading => reading.product ?? []),
          form.watch('product'),
        )}
        onSelect={selectSuggestion}
      />
      {!isTypeFixed && (
        <Field label="Servi" hint={formatLimitsCaption(limits)}>
          <SegmentedControl
            label="Servi"
            choices={TYPE_CHOICES}
            value={form.watch('serviceType')}
            onChange={type => form.setValue('serviceType', type)}
          />
        </Field>
      )}
    </Sheet>
  );
}

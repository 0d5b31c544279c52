import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import ChoiceChips from '../../components/ChoiceChips';
import Field from '../../components/Field';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import SwitchRow from '../../components/SwitchRow';
import { RECEPTION_CATEGORIES } from '../../domain/enums';
import { RECEPTION_CATEGORY_LABELS } from '../../domain/frenchLabels';
import { getReceptionMaxC } from '../../domain/reception';
import { getReceptionAnomaly } from '../../domain/receptionAnomaly';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useReceptionCommands } from '../../hooks/useReceptions';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useSeriesSubmit } from '../../hooks/useSeriesSubmit';
import { useAppServices } from '../../hooks/useServices';
import { useSupplierName } from '../../hooks/useSuppliers';
import type { ScreenProps } from '../../navigation/types';
import type { Reception } from '../../services/api/types';
import PhotoField from '../photos/PhotoField';
import RecordTimeField from '../records/RecordTimeField';
import DecisionFields from './DecisionFields';
import DeliveryTemperatureField from './DeliveryTemperatureField';
import ItemFields from './ItemFields';
import { CATEGORY_ICONS } from './receptionAppearance';
import { getInitialValues, NO_SUPPLIER, toReceptionInput } from './receptionFormValues';
import SupplierField from './SupplierField';

const SAVED_MESSAGE = 'Réception enregistrée';
const CATEGORY_CHOICES = RECEPTION_CATEGORIES.map(category => ({
  value: category,
  label: RECEPTION_CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

export default function ReceptionForm({
  navigation,
  route,
  reception,
}: ScreenProps<'ReceptionForm'> & { reception?: Reception }) {
  const { clock } = useAppServices();
  const establishment = useEstablishment();
  const { addReception, editReception } = useReceptionCommands();
  const { showSuccess, showAnomaly, closeWithSuccess, closeWithAnomaly } = useSaveFeedback();
  const supplierId = reception?.supplierId ?? route.params?.supplierId;
  const supplierName = useSupplierName(supplierId);
  const initialSupplier = supplierId ? { id: supplierId, name: supplierName } : NO_SUPPLIER;
  const form = useForm({ defaultValues: getInitialValues(initialSupplier, reception) });
  const draft = useFormDraft(`reception/${reception?.id ?? 'new'}`, form);

  const { control } = form;
  const { field: category } = useController({
    control,
    name: 'category',
    rules: { deps: 'tempC' },
  });
  const { field: packagingOk } = useController({ control, name: 'packagingOk' });
  const { field: vehicleOk } = useController({ control, name: 'vehicleOk' });
  const { field: notePhotoKey } = useController({ control, name: 'notePhotoKey' });
  const maxC =
    category.value === reception?.category
      ? reception.maxC
      : getReceptionMaxC(category.value, establishment);

  function continueWithSupplier(savedSupplierId: string, anomalyId: string | undefined): void {
    navigation.replace('ReceptionForm', { supplierId: savedSupplierId });
    if (anomalyId) {
      showAnomaly(anomalyId);
    } else {
      showSuccess(SAVED_MESSAGE);
    }
  }

  const submission = useSeriesSubmit(form, async (values, hasNext) => {
    const input = toReceptionInput(values, maxC, clock.getNow());
    const saved = await (reception
      ? editReception(reception, input, route.params?.editReason)
      : addReception(input));
    const wasCompliant = !reception || !getReceptionAnomaly(reception, supplierName);
    const newAnomaly = wasCompliant ? getReceptionAnomaly(saved, values.supplier.name) : null;
    if (hasNext) {
      continueWithSupplier(saved.supplierId, newAnomaly?.id);
    } else if (newAnomaly) {
      closeWithAnomaly(newAnomaly.id);
    } else {
      closeWithSuccess(SAVED_MESSAGE);
    }
  });

  return (
    <Screen
      header={
        <StackHeader isForm title={reception ? 'Modifier la réception' : 'Nouvelle réception'} />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <SupplierField control={control} />
      <ChoiceChips
        label="Catégorie"
        choices={CATEGORY_CHOICES}
        value={category.value}
        onChange={category.onChange}
      />
      <DeliveryTemperatureField control={control} maxC={maxC} />
      <SectionHeader title="Produits reçus" />
      <ItemFields form={form} />
      <SectionHeader title="Contrôles" />
      <RowGroup>
        <SwitchRow
          label="Emballage intact"
          description={packagingOk.value ? 'Oui' : 'Non'}
          value={packagingOk.value}
          onChange={packagingOk.onChange}
        />
        <SwitchRow
          label="Véhicule propre"
          description={vehicleOk.value ? 'Oui' : 'Non'}
          value={vehicleOk.value}
          onChange={vehicleOk.onChange}
        />
      </RowGroup>
      <Field label="Bon de livraison" isOptional>
        <PhotoField photoKey={notePhotoKey.value} onChange={notePhotoKey.onChange} draft={draft} />
      </Field>
      <DecisionFields form={form} maxC={maxC} />
      <RecordTimeField control={control} name="receivedAt" labelSuffix="de réception" />
      {!reception && (
        <Field
          label="Livraison mixte ou refus partiel"
          hint="Une réception par catégorie et par décision. Le fournisseur est conservé."
        >
          <Button
            label="Enregistrer et continuer"
            variant="secondary"
            isCompact
            onPress={submission.submitAndContinue}
          />
        </Field>
      )}
    </Screen>
  );
}

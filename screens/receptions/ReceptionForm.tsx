import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import SwitchRow from '../../components/SwitchRow';
import { getReceptionMaxC } from '../../domain/reception';
import { getReceptionAnomaly } from '../../domain/receptionAnomaly';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useFormDraft } from '../../hooks/form/useFormDraft';
import { useRecentReceptions } from '../../hooks/traceability/useRecentReceptions';
import { useReceptionCommands } from '../../hooks/traceability/useReceptions';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useSeriesSubmit } from '../../hooks/form/useSeriesSubmit';
import { useAppServices } from '../../hooks/useServices';
import { useSupplierName } from '../../hooks/traceability/useSuppliers';
import type { ScreenProps } from '../../navigation/types';
import type { Reception } from '../../services/api/types';
import PhotoField from '../photos/PhotoField';
import RecordTimeField from '../records/RecordTimeField';
import DecisionFields from './DecisionFields';
import DeliveryFields from './DeliveryFields';
import DeliveryTemperatureField from './DeliveryTemperatureField';
import ItemFields from './ItemFields';
import { getInitialValues, NO_SUPPLIER, toReceptionInput } from './receptionFormValues';

const SAVED_MESSAGE = 'Réception enregistrée';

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
  const recentReceptions = useRecentReceptions();
  const form = useForm({
    defaultValues: getInitialValues(initialSupplier, reception, recentReceptions),
  });
  const draft = useFormDraft(`reception/${reception?.id ?? 'new'}`, form);

  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const { field: packagingOk } = useController({ control, name: 'packagingOk' });
  const { field: vehicleOk } = useController({ control, name: 'vehicleOk' });
  const { field: notePhotoKey } = useController({ control, name: 'notePhotoKey' });
  const maxC =
    category === reception?.category ? reception.maxC : getReceptionMaxC(category, establishment);
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;

  // A failed submit scrolls only to a text field, and the decision is two screens below the top.
  const revealMissingDecision = useEffectEvent(() => {
    if (errors.decision && Object.keys(errors).length === 1) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    }
  });
  useEffect(() => revealMissingDecision(), [submitCount]);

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
      scrollRef={scrollRef}
      header={
        <StackHeader isForm title={reception ? 'Modifier la réception' : 'Nouvelle réception'} />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <DeliveryFields form={form} isNew={!reception} />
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

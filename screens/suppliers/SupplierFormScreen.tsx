import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import {
  useSupplier,
  useSupplierCommands,
  useSuppliers,
} from '../../hooks/traceability/useSuppliers';
import { useSyncedForm } from '../../hooks/form/useSyncedForm';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { findSupplierByName } from '../../services/selectors/suppliers';
import { trimToNull } from '../../utils/text';
import AuditHistory from '../records/AuditHistory';
import ManagerOnlyScreen from '../settings/ManagerOnlyScreen';

const COMMON_CATEGORIES = [
  'Viandes',
  'Marée',
  'Fruits et légumes',
  'Crèmerie',
  'Surgelés',
  'Épicerie',
];

export default function SupplierFormScreen({ route }: ScreenProps<'SupplierForm'>) {
  const { closeWithSuccess } = useSaveFeedback();
  const supplier = useSupplier(route.params?.supplierId);
  const isManager = useIsManager();
  const otherSuppliers = useSuppliers().filter(({ id }) => id !== supplier?.id);
  const { addSupplier, editSupplier } = useSupplierCommands();
  const form = useSyncedForm({
    name: supplier?.name ?? '',
    category: supplier?.category ?? '',
    contact: supplier?.contact ?? '',
  });

  const submission = useFormSubmit(form, async ({ name, category, contact }) => {
    const input = { name: name.trim(), category: category.trim(), contact: trimToNull(contact) };
    await (supplier ? editSupplier(supplier, input) : addSupplier(input));
    closeWithSuccess('Fournisseur enregistré');
  });

  function getNameError(name: string): string | null {
    const duplicate = findSupplierByName(otherSuppliers, name);
    if (!duplicate || name === supplier?.name) {
      return null;
    }
    return duplicate.archived
      ? 'Un fournisseur archivé porte déjà ce nom.'
      : 'Un fournisseur porte déjà ce nom.';
  }

  if (supplier && !isManager) {
    return <ManagerOnlyScreen title="Modifier le fournisseur" />;
  }
  return (
    <Screen
      header={
        <StackHeader isForm title={supplier ? 'Modifier le fournisseur' : 'Nouveau fournisseur'} />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Nom"
        autoCapitalize="words"
        autoCorrect={false}
        requiredMessage="Indiquez le nom du fournisseur."
        getError={getNameError}
      />
      <FormTextField
        control={form.control}
        name="category"
        label="Catégorie"
        requiredMessage="Indiquez ce que livre ce fournisseur."
        getSuggestions={text => (text === '' ? COMMON_CATEGORIES : [])}
      />
      <FormTextField
        control={form.control}
        name="contact"
        label="Contact"
        hint="Nom, téléphone, adresse e-mail : vous pourrez appeler ou écrire d’un geste."
        isOptional
        multiline
        autoCorrect={false}
      />
      {supplier && <AuditHistory table="suppliers" recordId={supplier.id} />}
    </Screen>
  );
}

import sortBy from 'lodash/sortBy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SuggestionChips from '../../components/SuggestionChips';
import TextField from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useRecentReceptions } from '../../hooks/traceability/useRecentReceptions';
import { useSuppliers } from '../../hooks/traceability/useSuppliers';
import { findSupplierByName, searchSuppliers } from '../../services/selectors/suppliers';
import { NO_SUPPLIER, type ReceptionFormValues } from './receptionFormValues';

const MAX_OFFERED_SUPPLIER_COUNT = 8;

interface SupplierFieldProps {
  control: Control<ReceptionFormValues>;
  /** supplierId is null for a new supplier. */
  onSelect: (supplierId: string | null) => void;
}

export default function SupplierField({ control, onSelect }: SupplierFieldProps) {
  const recentSupplierIds = new Set(useRecentReceptions().map(reception => reception.supplierId));
  const suppliers = useSuppliers();
  const { value: query, onChange: setQuery } = useController({
    control,
    name: 'supplierQuery',
  }).field;
  const { field, fieldState } = useController({
    control,
    name: 'supplier',
    rules: { validate: ({ name }) => name !== '' || 'Choisissez ou ajoutez un fournisseur.' },
  });
  const typedName = query.trim();
  const namedSupplier = findSupplierByName(suppliers, typedName);
  // An archived supplier is offered under its full name, so that nobody adds it a second time.
  const offeredNames = sortBy(
    searchSuppliers(suppliers, query),
    ({ id }) => !recentSupplierIds.has(id),
  )
    .filter(supplier => !supplier.archived || supplier === namedSupplier)
    .slice(0, MAX_OFFERED_SUPPLIER_COUNT)
    .map(supplier => supplier.name);

  function selectName(name: string): void {
    const id = findSupplierByName(suppliers, name)?.id ?? null;
    field.onChange({ id, name });
    setQuery('');
    onSelect(id);
  }

  function selectUnambiguousName(): void {
    if (namedSupplier && offeredNames.length === 1) {
      selectName(namedSupplier.name);
    }
  }

  if (field.value.name !== '') {
    return (
      <Field label="Fournisseur">
        <RowGroup>
          <ListRow
            icon={Store}
            tone="warning"
            title={field.value.name}
            subtitle={field.value.id === null ? 'Nouveau fournisseur' : undefined}
            trailing={
              <View className="-mr-3">
                <IconButton
                  isFlat
                  icon={Pencil}
                  label="Changer de fournisseur"
                  onPress={() => field.onChange(NO_SUPPLIER)}
                />
              </View>
            }
          />
        </RowGroup>
      </Field>
    );
  }
  return (
    <>
      <TextField
        ref={field.ref}
        label="Fournisseur"
        placeholder="Rechercher ou ajouter"
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={query}
        onChangeText={setQuery}
        onBlur={selectUnambiguousName}
        error={fieldState.error?.message}
      />
      <SuggestionChips suggestions={[...new Set(offeredNames)]} onSelect={selectName} />
      {typedName !== '' && !namedSupplier && (
        <Button
          label={`Ajouter « ${typedName} »`}
          icon={Plus}
          variant="dashed"
          isCompact
          onPress={() => selectName(typedName)}
        />
      )}
    </>
  );
}

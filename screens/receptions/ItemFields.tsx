import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import Badge from '../../components/Badge';
import { ALERT_STYLE } from '../../components/badgeStyles';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { startDoubleTapGuard } from '../../components/DoubleTapGuardHost';
import FormTextField from '../../components/form/FormTextField';
import { MAX_RECEPTION_ITEM_COUNT } from '../../domain/limits';
import { isUseByPassed } from '../../domain/reception';
import { useCalendarDate } from '../../hooks/useCalendarDate';
import { useDeliveredProducts } from '../../hooks/traceability/useReceptions';
import ProductField from '../labels/ProductField';
import UseByField from '../labels/UseByField';
import { EMPTY_ITEM, type ReceptionFormValues } from './receptionFormValues';

export default function ItemFields({ form }: { form: UseFormReturn<ReceptionFormValues> }) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [supplier, receivedAt] = useWatch({ control, name: ['supplier', 'receivedAt'] });
  const pastProducts = useDeliveredProducts(supplier.id);
  const receivedOn = useCalendarDate(receivedAt);

  function removeItem(index: number): void {
    remove(index);
    startDoubleTapGuard();
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <ProductField
            control={control}
            name={`items.${index}.productName`}
            label={fields.length > 1 ? `Produit ${index + 1}` : 'Produit'}
            pastProducts={pastProducts}
          />
          <FormTextField
            control={control}
            name={`items.${index}.lot`}
            label="N° de lot"
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name={`items.${index}.useBy`}
            render={({ field }) => (
              <>
                <UseByField
                  isOptional
                  value={field.value}
                  baseDate={receivedOn}
                  onChange={field.onChange}
                />
                {isUseByPassed(field.value || null, receivedOn) && (
                  <Badge {...ALERT_STYLE} label="DLC dépassée" className="self-start" />
                )}
              </>
            )}
          />
          {fields.length > 1 && (
            <Button
              label={`Retirer le produit ${index + 1}`}
              icon={Trash}
              variant="text"
              isCompact
              className="-my-2"
              onPress={() => removeItem(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_RECEPTION_ITEM_COUNT && (
        <Button
          label="Ajouter un produit"
          icon={Plus}
          variant="dashed"
          isCompact
          onPress={() => append(EMPTY_ITEM)}
        />
      )}
    </>
  );
}

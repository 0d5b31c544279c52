import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useAppServices } from '../../hooks/useServices';
import ReadingOptionsSheet, { type ReadingOptionValues } from './ReadingOptionsSheet';
import TimeButton from './TimeButton';

interface ReadingOptionsProps {
  values: ReadingOptionValues;
  onChange: (values: ReadingOptionValues) => void;
}

/** The buttons that give a reading a comment or an earlier time. */
function ReadingOptions({ values, onChange }: ReadingOptionsProps) {
  const { clock } = useAppServices();
  const [sheetValues, setSheetValues] = useState<ReadingOptionValues | null>(null);
  const hasComment = values.comment.trim() !== '';

  return (
    <View className="-mx-5 -my-2 flex-row flex-wrap justify-center">
      <Button
        label="Commentaire"
        accessibilityLabel={hasComment ? 'Modifier le commentaire' : 'Ajouter un commentaire'}
        icon={hasComment ? MessageSquareText : MessageSquarePlus}
        variant="text"
        isCompact
        onPress={() => setSheetValues(values)}
      />
      <TimeButton
        instant={values.takenAt}
        onPress={() => setSheetValues({ ...values, takenAt: values.takenAt ?? clock.getNow() })}
      />
      {sheetValues && (
        <ReadingOptionsSheet
          initialValues={sheetValues}
          onConfirm={confirmedValues => {
            onChange(confirmedValues);
            setSheetValues(null);
          }}
          onClose={() => setSheetValues(null)}
        />
      )}
    </View>
  );
}

export default memo(ReadingOptions);

import upperFirst from 'lodash/upperFirst';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useIsShortWindow } from '../../components/keypad/useIsShortWindow';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useAppServices } from '../../hooks/useServices';
import { formatRelativeTime } from '../../utils/dateLabels';
import ReadingOptionsSheet, { type ReadingOptionValues } from './ReadingOptionsSheet';

interface ReadingOptionsProps {
  values: ReadingOptionValues;
  onChange: (values: ReadingOptionValues) => void;
}

/** The buttons that give a reading a comment or an earlier time. */
function ReadingOptions({ values, onChange }: ReadingOptionsProps) {
  const { clock } = useAppServices();
  const timeZone = useTimeZone();
  const isShortWindow = useIsShortWindow();
  const [sheetValues, setSheetValues] = useState<ReadingOptionValues | null>(null);
  const commentLabel = values.comment.trim() ? 'Modifier le commentaire' : 'Ajouter un commentaire';

  return (
    <View className="-mx-5 -my-2 flex-row flex-wrap justify-center">
      <Button
        label={isShortWindow ? 'Commentaire' : commentLabel}
        accessibilityLabel={commentLabel}
        icon={values.comment.trim() ? MessageSquareText : MessageSquarePlus}
        variant="text"
        isCompact
        className={isShortWindow ? undefined : 'w-full'}
        onPress={() => setSheetValues(values)}
      />
      <Button
        label={
          values.takenAt
            ? upperFirst(formatRelativeTime(values.takenAt, clock.getNow(), timeZone))
            : 'Autre heure'
        }
        icon={Clock}
        variant="text"
        isCompact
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

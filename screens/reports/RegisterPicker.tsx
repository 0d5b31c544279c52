import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Grid from '../../components/Grid';
import IconSquare from '../../components/IconSquare';
import { REGISTER_NAMES, REGISTERS, type RegisterName } from '../../services/reports/registers';
import { shadows } from '../../theme/tokens';
import { REGISTER_APPEARANCES } from './registerAppearance';

interface RegisterPickerProps {
  value: RegisterName;
  onChange: (name: RegisterName) => void;
}

export default function RegisterPicker({ value, onChange }: RegisterPickerProps) {
  return (
    <Field label="Registre">
      <View role="radiogroup" aria-label="Registre">
        <Grid phoneColumnCount={3} tabletColumnCount={3}>
          {REGISTER_NAMES.map(name => (
            <Pressable
              key={name}
              role="radio"
              aria-checked={name === value}
              onPress={() => onChange(name)}
              style={shadows.card}
              className={clsx(
                'grow items-center gap-1.5 rounded-card border-2 bg-surface py-2.5 active:opacity-70',
                name === value ? 'border-primary' : 'border-surface',
              )}
            >
              <IconSquare {...REGISTER_APPEARANCES[name]} />
              <AppText
                variant="badge"
                font="semibold"
                color={name === value ? 'primary' : 'ink'}
                isScaleLimited
                className="text-center"
              >
                {REGISTERS[name].title}
              </AppText>
            </Pressable>
          ))}
        </Grid>
      </View>
    </Field>
  );
}

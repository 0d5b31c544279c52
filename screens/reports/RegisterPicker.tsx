import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Grid from '../../components/Grid';
import IconSquare from '../../components/IconSquare';
import { MODULE_STYLES } from '../../components/moduleStyles';
import { REGISTER_NAMES, type RegisterName } from '../../services/reports/registers';
import { shadows } from '../../theme/tokens';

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
                'grow items-center gap-1.5 rounded-card border-2 py-2.5 active:opacity-70',
                name === value ? 'border-primary bg-primary-soft' : 'border-surface bg-surface',
              )}
            >
              <IconSquare
                icon={MODULE_STYLES[name].icon}
                tone={name === value ? 'primary' : MODULE_STYLES[name].tone}
              />
              <AppText
                variant="badge"
                font="semibold"
                color={name === value ? 'primary' : 'ink'}
                isScaleLimited
                className="text-center"
              >
                {MODULE_STYLES[name].label}
              </AppText>
            </Pressable>
          ))}
        </Grid>
      </View>
    </Field>
  );
}

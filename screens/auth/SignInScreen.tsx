import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormEmailField from '../../components/form/FormEmailField';
import FormPasswordField from '../../components/form/FormPasswordField';
import Screen from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/form/useIsKeyboardVisible';
import { useCommand } from '../../hooks/useCommand';
import { useAppServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { formatUnsentSummary } from '../../utils/unsentLabels';
import BrandHeader from './BrandHeader';

/** The window height that holds the full header, a banner and the form. */
const FULL_LAYOUT_MIN_HEIGHT = 800;

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session } = useAppServices();
  const signedOutState = useStore(session.store, state =>
    state.status === 'signedOut' ? state : null,
  );
  const revocationCode = signedOutState?.revocationCode ?? null;
  const unsentQueues = signedOutState?.unsentQueues ?? [];
  // Both fields must fit between the status bar and the button above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const { runCommand, isPending, errorMessage } = useCommand(() =>
    handleSubmit(values => session.signIn(values))(),
  );
  const hasBanner = errorMessage !== null || revocationCode !== null || unsentQueues.length > 0;

  return (
    <Screen
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Se connecter" isLoading={isPending} onPress={runCommand} />
          {!isKeyboardVisible && (
            <Button
              label="Créer un compte"
              variant="secondary"
              onPress={() => navigation.navigate('SignUp')}
            />
          )}
        </>
      }
    >
      <BrandHeader isCompact={isKeyboardVisible || (isShortWindow && hasBanner)} />
      {revocationCode !== null && (
        <Banner tone="warning" icon={Lock} message={ERROR_MESSAGES[revocationCode]} />
      )}
      {unsentQueues.map(({ userId, displayName, operationCount, photoCount }) => (
        <Banner
          key={userId}
          tone="info"
          icon={CloudUpload}
          title={`${displayName} : ${formatUnsentSummary(operationCount, photoCount)}.`}
          message="L’envoi reprendra à sa prochaine connexion sur ce téléphone."
        />
      ))}
      <FormEmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Mot de passe"
        enterKeyHint="done"
        onSubmitEditing={() => runCommand()}
      />
      <Button
        label="Mot de passe oublié"
        variant="text"
        isCompact
        className="-my-2 -mr-3 self-end"
        onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
      />
    </Screen>
  );
}

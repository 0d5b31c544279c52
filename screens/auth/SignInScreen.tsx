import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormEmailField from '../../components/form/FormEmailField';
import FormPasswordField from '../../components/form/FormPasswordField';
import Screen from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useAppServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { formatUnsentSummary } from '../../utils/unsentLabels';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session } = useAppServices();
  const signedOutState = useStore(session.store, state =>
    state.status === 'signedOut' ? state : null,
  );
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const { runCommand, isPending, errorMessage } = useCommand(() =>
    handleSubmit(values => session.signIn(values))(),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Se connecter" isLoading={isPending} onPress={runCommand} />
          <Button
            label="Créer un compte"
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-1 py-2">
        <BrandMark size={72} />
        <AppText role="heading" variant="figureLarge" className="mt-3">
          Impec
        </AppText>
        <AppText color="muted" className="text-center">
          Vos contrôles HACCP en quelques secondes, même sans réseau.
        </AppText>
      </View>
      {signedOutState?.revocationCode && (
        <Banner
          tone="warning"
          icon={Lock}
          message={ERROR_MESSAGES[signedOutState.revocationCode]}
        />
      )}
      {signedOutState?.unsentQueues.map(({ userId, displayName, operationCount, photoCount }) => (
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
        className="-my-2 self-end"
        onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
      />
    </Screen>
  );
}

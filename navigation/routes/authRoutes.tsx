import PasswordResetScreen from '../../screens/auth/PasswordResetScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import { Stack } from '../Stack';

export const authRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
  </>
);

export { useAuthOptions } from './hooks';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { SignInFlow } from './screens/SignInFlow';
export { requestSocialGrant } from './socialGrant';

export const ChangePasswordScreen = (_props: object): null => null;
export const SignInFlow = (_props: { prompt?: string; onBrowseAsGuest(): void }): null => null;

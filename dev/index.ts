import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { DevApp } from './DevApp';

import '../mobile/global.css';

// In the preview, social sign-in ends in a popup that loads this entry only to pass its URL to the app.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) registerRootComponent(DevApp);

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

// Jest gives a worker 500 ms to exit, and freeing a large heap can take longer. A leaked timer or socket
// prevents 'beforeExit', so Jest still reports it.
process.once('beforeExit', () => process.exit());

let serverModule;

/** Gives tests `startTestServer`. The server loads outside Jest's sandbox, so no React Native mock affects it. */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startTestServer = async (options) => {
      serverModule ??= tsImport('../../server/testing/testServer.ts', import.meta.url);
      return (await serverModule).startTestServer(options);
    };
  }
}

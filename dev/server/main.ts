import { serveUntilSignal } from '../../server/src/serveUntilSignal';
import { createDevApp } from './devApp';
import { createDevContext } from './devContext';
import { startLocalIdentityProvider } from './localIdentityProvider';
import { DEV_API_PORT } from './ports';

const devContext = createDevContext();
const localProvider = await startLocalIdentityProvider(devContext.config.HOST, DEV_API_PORT + 1);
const context = { ...devContext, identityProvider: localProvider.provider };

await serveUntilSignal(context, createDevApp(context));
await localProvider.stop();

import { serveUntilSignal } from '../../server/src/serveUntilSignal';
import { createDevApp } from './devApp';
import { createDevContext } from './devContext';

const context = createDevContext();
await serveUntilSignal(context, createDevApp(context));

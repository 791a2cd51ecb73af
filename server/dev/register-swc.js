// Preloaded with `node --import`, so that Node runs the decorated sources without a build.
import { register } from 'node:module';

register('./swc-hooks.js', import.meta.url);

/** Runs before any schema is built: zod would probe for `eval`, which the page's policy forbids. */
import { config } from 'zod';

config({ jitless: true });

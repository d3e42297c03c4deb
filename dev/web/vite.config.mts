import { defineConfig, mergeConfig } from 'vite';
import { sharedConfig } from '../../vite.config.mts';

export default defineConfig(environment =>
  mergeConfig(sharedConfig(environment), {
    root: import.meta.dirname,
    build: { outDir: '../../dist/dev-web' },
  }),
);

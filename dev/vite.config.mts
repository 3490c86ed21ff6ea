import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web.*` entries select the libraries' own browser builds. src/ has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../build/vite-cache',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  build: {
    outDir: `../build/preview-${mode}`,
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));

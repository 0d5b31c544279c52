import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

/** `.web.js` comes first so that libraries resolve their own web implementations. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (filename.includes('node_modules') || !code.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: resolvePath('.'),
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: { postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.js'))] } },
    plugins: [workletsPlugin],
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: {
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
    server: { port: 5173, strictPort: true },
  };
});

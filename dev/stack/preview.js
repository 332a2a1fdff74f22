import { transformAsync } from '@babel/core';
import express from 'express';
import { build, createServer } from 'vite';
import { appConfigOf } from './environment.js';
import { ROOT } from './ports.js';

const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
const USES_WORKLETS = /['"]worklet['"]|react-native-reanimated|Gesture\./;

/** Reanimated needs its Babel plugin wherever a worklet is defined. */
const worklets = {
    name: 'worklets',
    transform: {
        filter: {
            id: /(\/mobile\/(?!node_modules)|gesture-handler|bottom-sheet|reanimated|worklets).*\.jsx?$/,
            code: USES_WORKLETS,
        },
        async handler(code, filename) {
            const result = await transformAsync(code, {
                filename,
                cwd: ROOT,
                babelrc: false,
                configFile: false,
                sourceMaps: true,
                parserOpts: { plugins: ['jsx'] },
                plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
            });
            return { code: result.code, map: result.map };
        },
    },
};

const viteConfig = (ports, mode) => ({
    configFile: false,
    mode,
    root: `${ROOT}dev/browser`,
    cacheDir: `${ROOT}node_modules/.vite`,
    logLevel: 'error',
    plugins: [worklets],
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: EXTENSIONS,
    },
    define: {
        global: 'globalThis',
        __DEV__: String(mode === 'development'),
        'process.env.NODE_ENV': JSON.stringify(mode),
        'import.meta.env.APP_CONFIG': JSON.stringify(appConfigOf(ports)),
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [worklets] } },
});

/** Serves the app from its sources, with hot reload. Gives a function that stops it. */
export const serveLivePreview = async ({ app, server }, ports) => {
    const vite = await createServer({
        ...viteConfig(ports, 'development'),
        server: { middlewareMode: true, hmr: { server } },
    });
    app.use(vite.middlewares);
    vite.warmupRequest('/main.jsx');
    return () => vite.close();
};

/** Builds the app in 'development' or 'production' mode into a folder, and serves that. */
export const serveBuiltPreview = async ({ app }, ports, { mode, outDir }) => {
    await build({
        ...viteConfig(ports, mode),
        build: {
            outDir,
            emptyOutDir: true,
            minify: mode === 'production',
            reportCompressedSize: false,
        },
    });
    app.use(express.static(outDir));
    app.use((request, response) => response.sendFile('index.html', { root: outDir }));
};

#!/usr/bin/env node
// Gives the web build a service worker, so that it reloads with no network, deep links included.
import { generateSW } from 'workbox-build';

const { count, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf,png,ico}'],
  // Expo exports fonts under assets/node_modules, which Workbox passes over by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});
if (warnings.length) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files.`);

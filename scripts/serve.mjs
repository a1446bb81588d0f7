#!/usr/bin/env node
import { serveBuild } from './lib/server.mjs';

const { url } = await serveBuild(Number(process.argv[2] ?? 4173));
console.log(`Workings is at ${url}`);

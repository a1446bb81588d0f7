#!/usr/bin/env node
// Runs a script that imports the engine on Hermes: node scripts/hermes.mjs FILE
import { runOnHermes } from './lib/hermes.mjs';

process.stdout.write(runOnHermes(process.argv[2]));
